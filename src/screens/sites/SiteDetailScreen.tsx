import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import styled from 'styled-components/native';

import { SiteChecklists } from '@/components/checklists/SiteChecklists';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Column, Row } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { SiteFormSheet } from '@/components/sites/SiteFormSheet';
import { SiteMeasurements } from '@/components/sites/SiteMeasurements';
import { SitePhotos } from '@/components/sites/SitePhotos';
import { SiteSummary } from '@/components/sites/SiteSummary';
import { useSiteDeletion } from '@/components/sites/useSiteDeletion';
import { useGoBack } from '@/hooks/useGoBack';
import { useSite } from '@/hooks/useSites';
import type { RouteProps, TabRoutes } from '@/navigation/routes';
import { colors, spacing } from '@/theme';

const SECTIONS = [
  { value: 'measurements', label: 'Measurements' },
  { value: 'photos', label: 'Photos' },
  { value: 'checklists', label: 'Checklists' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function SiteDetailScreen({ navigation, route }: RouteProps<'SiteDetail'>) {
  const { siteId } = route.params;
  const query = useSite(siteId);
  const site = query.data;
  const [section, setSection] = useState<Section>('measurements');
  const { showSheet } = useOverlayHost();
  const requestDeletion = useSiteDeletion(useGoBack());
  const openTab = (screen: keyof TabRoutes) => navigation.popTo('Tabs', { screen });

  function handleEdit() {
    if (site) {
      showSheet(closeSheet => <SiteFormSheet site={site} onClose={closeSheet} />);
    }
  }

  const actions = site && (
    <>
      <Chip label="Edit" icon={Pencil} onPress={handleEdit} />
      <Chip label="Delete" icon={Trash} onPress={() => requestDeletion(site)} />
    </>
  );
  const footer = site && (
    <Row>
      <FooterButton
        label="Share QR"
        variant="secondary"
        onPress={() => navigation.navigate('ShareQr', { siteId })}
      />
      <FooterButton
        label="Export PDF"
        onPress={() => navigation.navigate('ExportPdf', { siteId })}
      />
    </Row>
  );
  return (
    <Screen title="Site" actions={actions} footer={footer}>
      <QueryContent query={query}>
        {loadedSite => (
          <>
            <Overview>
              <SiteSummary site={loadedSite} />
              <SegmentedControl
                label="Records"
                options={SECTIONS}
                value={section}
                onChange={setSection}
              />
            </Overview>
            {section === 'measurements' && (
              <SiteMeasurements siteId={siteId} onAdd={() => openTab('Measure')} />
            )}
            {section === 'photos' && <SitePhotos siteId={siteId} onAdd={() => openTab('Photo')} />}
            {section === 'checklists' && <SiteChecklists siteId={siteId} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const Overview = styled(Column)`
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
  background-color: ${colors.surface};
`;

const FooterButton = styled(Button)`
  flex-grow: 1;
  flex-shrink: 1;
`;
