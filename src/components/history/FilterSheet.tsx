import { useState } from 'react';

import { DateRangeField } from '@/components/common/DateRangeField';
import { Field } from '@/components/common/Field';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormSheet } from '@/components/overlay/FormSheet';
import { ALL_DATES } from '@/domain/records/dateRange';
import { JUDGMENT_LABELS, KIND_LABELS } from '@/domain/records/formatMeasurement';
import type { HistoryFilters } from '@/domain/records/historyFilters';

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  ...(['angle', 'level', 'calc'] as const).map(value => ({ value, label: KIND_LABELS[value] })),
];
const JUDGMENT_OPTIONS = [
  { value: undefined, label: 'All' },
  ...(['OK', 'NG'] as const).map(value => ({ value, label: JUDGMENT_LABELS[value] })),
];

type FilterSheetProps = {
  initialFilters: HistoryFilters;
  onApply(filters: HistoryFilters): void;
  onClose(): void;
};

export function FilterSheet({ initialFilters, onApply, onClose }: FilterSheetProps) {
  const [kind, setKind] = useState(initialFilters.kind);
  const [judgment, setJudgment] = useState(initialFilters.judgment);
  const [dateRange, setDateRange] = useState(initialFilters.dateRange ?? ALL_DATES);

  function handleSubmit() {
    onApply({ kind, judgment, dateRange });
    onClose();
  }

  return (
    <FormSheet title="Filters" submitLabel="Show results" onSubmit={handleSubmit} onClose={onClose}>
      <Field label="Kind">
        <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </Field>
      <Field label="Judgment">
        <SegmentedControl
          label="Judgment"
          options={JUDGMENT_OPTIONS}
          value={judgment}
          onChange={setJudgment}
        />
      </Field>
      <DateRangeField value={dateRange} onChange={setDateRange} />
    </FormSheet>
  );
}
