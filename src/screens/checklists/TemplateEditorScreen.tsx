import { Screen } from '@/components/common/Screen';

export function TemplateEditorScreen() {
  return <Screen title="Template">{null}</Screen>;
}
