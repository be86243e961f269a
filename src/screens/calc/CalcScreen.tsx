import { Screen } from '@/components/common/Screen';

export function CalcScreen() {
  return <Screen title="Calc">{null}</Screen>;
}
