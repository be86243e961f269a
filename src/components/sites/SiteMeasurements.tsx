import Gauge from 'lucide-react-native/icons/gauge';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { MeasurementTimeline } from '@/components/records/MeasurementTimeline';
import { useMeasurements } from '@/hooks/useMeasurements';

export function SiteMeasurements({ siteId, onAdd }: { siteId: string; onAdd(): void }) {
  const query = useMeasurements({ siteId });
  const emptyState = (
    <EmptyState
      icon={Gauge}
      title="No measurements yet"
      message="Put the phone on the work and tap Save."
    >
      <Button label="Start measuring" variant="secondary" onPress={onAdd} />
    </EmptyState>
  );
  return (
    <QueryContent query={query}>
      {() => <MeasurementTimeline query={query} emptyState={emptyState} />}
    </QueryContent>
  );
}
