import { useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { ImportActions } from '@/components/qr/ImportActions';
import { ReportScanner } from '@/components/qr/ReportScanner';
import { ScannedSummary } from '@/components/qr/ScannedSummary';
import { useImportSite } from '@/hooks/useImportSite';
import type { RouteProps } from '@/navigation/routes';
import type { ImportedSite } from '@/types/importedSite';

export function ScanScreen({ navigation }: RouteProps<'Scan'>) {
  const [scannedSite, setScannedSite] = useState<ImportedSite | null>(null);
  const importSite = useImportSite();
  const { showToast } = useOverlayHost();

  async function saveSite(site: ImportedSite) {
    const { id, name } = await importSite(site);
    showToast({ message: `Saved as ${name}` });
    // If the user went back during the save, `replace` would remove the previous screen.
    if (navigation.isFocused()) {
      navigation.replace('SiteDetail', { siteId: id });
    }
  }

  if (!scannedSite) {
    return (
      <Screen title="Scan">
        <ReportScanner onDecode={site => setScannedSite(firstSite => firstSite ?? site)} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Scanned report"
      footer={
        <ImportActions onSave={() => saveSite(scannedSite)} onRescan={() => setScannedSite(null)} />
      }
    >
      <ScannedSummary site={scannedSite} />
    </Screen>
  );
}
