import { Screen } from '@/components/common/Screen';

export function TagsScreen() {
  return <Screen title="Tags">{null}</Screen>;
}
