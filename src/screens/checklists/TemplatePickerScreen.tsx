import { Screen } from '@/components/common/Screen';

export function TemplatePickerScreen() {
  return <Screen title="Start checklist">{null}</Screen>;
}
