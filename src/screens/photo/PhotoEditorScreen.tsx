import { Screen } from '@/components/common/Screen';

export function PhotoEditorScreen() {
  return <Screen title="Edit photo">{null}</Screen>;
}
