import { Screen } from '@/components/common/Screen';

export function ScanScreen() {
  return <Screen title="Scan">{null}</Screen>;
}
