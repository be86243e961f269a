import X from 'lucide-react-native/icons/x';

import { Chip } from '@/components/common/Chip';
import { WrappingRow } from '@/components/common/layout';
import { listActiveFilters, type HistoryFilters } from '@/domain/records/historyFilters';

type ActiveFilterChipsProps = { filters: HistoryFilters; onChange(filters: HistoryFilters): void };

/** One chip for each active filter. A tap removes that filter. */
export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps) {
  return (
    <WrappingRow>
      {listActiveFilters(filters).map(({ name, label }) => (
        <Chip
          key={name}
          label={label}
          aria-label={`Remove filter: ${label}`}
          icon={X}
          tone="selected"
          onPress={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
    </WrappingRow>
  );
}
