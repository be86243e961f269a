import { Screen } from '@/components/common/Screen';

export function TemplatesScreen() {
  return <Screen title="Templates">{null}</Screen>;
}
