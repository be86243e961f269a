import { clear } from 'idb-keyval';

import { pressBackButton } from '../rendererShims';
import { useSimulation } from '../simulation';
import { SwitchInput } from './SwitchInput';

async function resetPreview(): Promise<void> {
  await clear();
  localStorage.clear();
  location.reload();
}

export function SystemSection() {
  const vibrationCount = useSimulation(state => state.vibrationCount);
  return (
    <fieldset>
      <legend>Simulated system</legend>
      <SwitchInput name="isStorageFull" label="Full storage" />
      <SwitchInput name="isInBackground" label="App in the background" />
      <button onClick={pressBackButton}>Android back button</button>
      <button onClick={resetPreview}>Reinstall (erases data)</button>
      <output>Vibrations: {vibrationCount}</output>
    </fieldset>
  );
}
