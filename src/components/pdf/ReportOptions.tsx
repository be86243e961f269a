import { DateRangeField } from '@/components/common/DateRangeField';
import { Field } from '@/components/common/Field';
import { Column } from '@/components/common/layout';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import {
  SECTION_LABELS,
  SECTION_NAMES,
  type Report,
  type ReportRecords,
  type SectionSelection,
} from '@/domain/report/pdf/report';
import { formatSectionTotals } from '@/domain/report/pdf/reportTotals';
import type { DateRange } from '@/types/dateRange';

import { SectionCheckbox } from './SectionCheckbox';
import { ThumbnailStrip } from './ThumbnailStrip';

type ReportOptionsProps = {
  report: Report;
  /** The records in the date range, including those of unselected sections. */
  records: ReportRecords;
  onChangeDateRange(dateRange: DateRange): void;
  onChangeSections(sections: SectionSelection): void;
};

export function ReportOptions({
  report: { site, dateRange, sections },
  records,
  onChangeDateRange,
  onChangeSections,
}: ReportOptionsProps) {
  return (
    <ScrollContent>
      <Text variant="heading" numberOfLines={2}>
        {site.name}
      </Text>
      <DateRangeField value={dateRange} onChange={onChangeDateRange} />
      <Field label="Include">
        <Column>
          {SECTION_NAMES.map(name => (
            <SectionCheckbox
              key={name}
              title={SECTION_LABELS[name]}
              totals={formatSectionTotals(name, records)}
              isChecked={sections[name]}
              onToggle={() => onChangeSections({ ...sections, [name]: !sections[name] })}
            >
              {name === 'photos' && <ThumbnailStrip photos={records.photos} />}
            </SectionCheckbox>
          ))}
        </Column>
      </Field>
    </ScrollContent>
  );
}
