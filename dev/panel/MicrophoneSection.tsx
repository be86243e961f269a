import { useMicrophone } from '../services/audio';
import { SwitchInput } from './SwitchInput';

export function MicrophoneSection() {
  const { listener } = useMicrophone();
  return (
    <fieldset>
      <legend>Simulated microphone</legend>
      <SwitchInput name="isMicrophoneDenied" label="Microphone permission denied" />
      <button disabled={!listener} onClick={listener?.onInterrupt}>
        Incoming call
      </button>
      <output>Microphone {listener ? 'on' : 'off'}</output>
    </fieldset>
  );
}
