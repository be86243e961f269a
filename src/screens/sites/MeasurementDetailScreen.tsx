import { Card } from '@/components/common/layout';
import { PropertyList } from '@/components/common/PropertyList';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { ResultSummary } from '@/components/records/ResultSummary';
import { TagList } from '@/components/records/TagList';
import { listMeasurementProperties } from '@/domain/records/measurementProperties';
import { useMeasurement } from '@/hooks/useMeasurements';
import type { RouteProps } from '@/navigation/routes';

export function MeasurementDetailScreen({ route }: RouteProps<'MeasurementDetail'>) {
  const query = useMeasurement(route.params.measurementId);
  return (
    <Screen title={query.data ? `Measurement #${query.data.sequenceNumber}` : 'Measurement'}>
      <QueryContent query={query}>
        {measurement => (
          <ScrollContent>
            <Card>
              <ResultSummary result={measurement} isLarge />
            </Card>
            <PropertyList properties={listMeasurementProperties(measurement)} />
            {(measurement.tagLabels.length > 0 || measurement.memo !== '') && (
              <Card>
                <TagList labels={measurement.tagLabels} />
                {measurement.memo !== '' && <Text selectable>{measurement.memo}</Text>}
              </Card>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
