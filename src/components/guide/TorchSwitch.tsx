import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';

import { IconButton } from '@/components/common/IconButton';

const ON_PROPS = { icon: Flashlight, color: 'text', background: 'surface' } as const;
const OFF_PROPS = { icon: FlashlightOff, color: 'onPrimary', background: 'primary' } as const;

export function TorchSwitch({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <IconButton
      role="switch"
      label="Torch"
      aria-checked={isOn}
      {...(isOn ? ON_PROPS : OFF_PROPS)}
      onPress={() => onChange(!isOn)}
    />
  );
}
