import { Screen } from '@/components/common/Screen';

export function CalibrateScreen() {
  return <Screen title="Calibrate">{null}</Screen>;
}
