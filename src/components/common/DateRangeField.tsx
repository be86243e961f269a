import { updateDateRange } from '@/domain/records/dateRange';
import type { DateRange } from '@/types/dateRange';

import { DayField } from './DayField';
import { Fill, Row } from './layout';

const RANGE_ENDS = [
  { end: 'startDay', label: 'From' },
  { end: 'endDay', label: 'To' },
] as const;

type DateRangeFieldProps = { value: DateRange; onChange(range: DateRange): void };

/** Never emits a range that ends before it starts. */
export function DateRangeField({ value, onChange }: DateRangeFieldProps) {
  return (
    <Row>
      {RANGE_ENDS.map(({ end, label }) => (
        <Fill key={end}>
          <DayField
            label={label}
            value={value[end]}
            onChange={day => onChange(updateDateRange(value, end, day))}
          />
        </Fill>
      ))}
    </Row>
  );
}
