import Camera from 'lucide-react-native/icons/camera';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Fill, Row } from '@/components/common/layout';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { MeasurementTimeline } from '@/components/records/MeasurementTimeline';
import { useSite } from '@/hooks/useSites';
import type { RouteProps } from '@/navigation/routes';

const SECTIONS = [
  { value: 'measurements', label: 'Measurements' },
  { value: 'photos', label: 'Photos' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function SiteDetailScreen({ navigation, route }: RouteProps<'SiteDetail'>) {
  const { siteId } = route.params;
  const siteQuery = useSite(siteId);
  const [section, setSection] = useState<Section>('measurements');
  return (
    <Screen
      title={siteQuery.data?.name ?? 'Site'}
      footer={
        <>
          <Row>
            <Fill>
              <Button
                label="Export PDF"
                onPress={() => navigation.navigate('ExportPdf', { siteId })}
              />
            </Fill>
            <Fill>
              <Button
                label="Share QR"
                variant="secondary"
                onPress={() => navigation.navigate('ShareQr', { siteId })}
              />
            </Fill>
          </Row>{' '}
          <SegmentedControl
            label="Records"
            options={SECTIONS}
            value={section}
            onChange={setSection}
          />
        </>
      }
    >
      {section === 'measurements' && (
        <MeasurementTimeline
          filter={{ siteId }}
          emptyState={
            <EmptyState
              icon={Gauge}
              title="No measurements yet"
              message="Put the phone on the work and tap Save."
            >
              <Button
                label="Start measuring"
                onPress={() => navigation.popTo('Tabs', { screen: 'Measure' })}
              />
            </EmptyState>
          }
        />
      )}
      {section === 'photos' && (
        <PhotoGrid
          siteId={siteId}
          onSelect={photoId => navigation.navigate('PhotoViewer', { photoId })}
          emptyState={
            <EmptyState
              icon={Camera}
              title="No photos yet"
              message="Photograph the work before and after."
            >
              <Button
                label="Add a photo"
                onPress={() => navigation.popTo('Tabs', { screen: 'Photo' })}
              />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}
