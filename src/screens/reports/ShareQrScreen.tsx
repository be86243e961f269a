import ScanLine from 'lucide-react-native/icons/scan-line';

import { Chip } from '@/components/common/Chip';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SiteCode } from '@/components/qr/SiteCode';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useQrPayloads } from '@/hooks/useQrPayloads';
import type { RouteProps } from '@/navigation/routes';

export function ShareQrScreen({ navigation, route }: RouteProps<'ShareQr'>) {
  const payloadsQuery = useQrPayloads(route.params.siteId);
  useKeepAwake(useIsScreenActive());
  return (
    <Screen
      title="Share QR"
      actions={<Chip label="Scan" icon={ScanLine} onPress={() => navigation.navigate('Scan')} />}
    >
      <QueryContent query={payloadsQuery}>{payloads => <SiteCode {...payloads} />}</QueryContent>
    </Screen>
  );
}
