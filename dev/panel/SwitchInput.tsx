import { setSwitches, useSimulation, type Switches } from '../simulation';

export function SwitchInput({ name, label }: { name: keyof Switches; label: string }) {
  const isChecked = useSimulation(state => state[name]);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => setSwitches({ [name]: event.target.checked })}
      />
      {label}
    </label>
  );
}
