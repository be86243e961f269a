import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import { useMeasurements } from '@/hooks/useMeasurements';
import type { AngleResult, LevelResult } from '@/types/measurement';

import { ReadingOption } from './ReadingOption';

type AngleLabelSheetProps = {
  onSelect(result: AngleResult | LevelResult): void;
  onUseLiveReading(): void;
  onClose(): void;
};

/** The angle and level measurements of every site, newest first, a page at a time. */
export function AngleLabelSheet({ onSelect, onUseLiveReading, onClose }: AngleLabelSheetProps) {
  const query = useMeasurements({});
  const readings = query.data?.filter(measurement => measurement.kind !== 'calc') ?? [];

  function handleSelect(result: AngleResult | LevelResult) {
    onClose();
    onSelect(result);
  }

  function handleUseLiveReading() {
    onClose();
    onUseLiveReading();
  }

  return (
    <Sheet
      title="Add angle label"
      footer={<Button label="Use live reading" icon={Gauge} onPress={handleUseLiveReading} />}
      onClose={onClose}
    >
      <QueryContent query={query}>
        {() =>
          readings.length === 0 && !query.hasNextPage ? (
            <EmptyState
              icon={Ruler}
              title="No saved readings"
              message="Take a live reading now. Readings that you save on Measure are listed here."
            />
          ) : (
            <Column>
              <Text variant="label" color="textSecondary">
                Saved readings, newest first
              </Text>
              {readings.map(reading => (
                <ReadingOption
                  key={reading.id}
                  measurement={reading}
                  onPress={() => handleSelect(reading)}
                />
              ))}
              {query.hasNextPage && (
                <Button
                  label="Show older"
                  variant="secondary"
                  isBusy={query.isFetchingNextPage}
                  onPress={() => query.fetchNextPage()}
                />
              )}
            </Column>
          )
        }
      </QueryContent>
    </Sheet>
  );
}
