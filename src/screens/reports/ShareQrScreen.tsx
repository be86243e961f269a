import { Screen } from '@/components/common/Screen';

export function ShareQrScreen() {
  return <Screen title="Share QR">{null}</Screen>;
}
