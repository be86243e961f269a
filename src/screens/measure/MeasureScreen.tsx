import { Screen } from '@/components/common/Screen';

export function MeasureScreen() {
  return <Screen title="Measure">{null}</Screen>;
}
