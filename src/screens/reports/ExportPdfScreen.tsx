import { Screen } from '@/components/common/Screen';

export function ExportPdfScreen() {
  return <Screen title="Export PDF">{null}</Screen>;
}
