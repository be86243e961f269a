import { Screen } from '@/components/common/Screen';

export function ChecklistRunScreen() {
  return <Screen title="Checklist">{null}</Screen>;
}
