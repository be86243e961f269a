import { MAX_REPORT_MEASUREMENT_COUNT } from '@/constants/limits';
import { computeProgress, formatProgress } from '@/domain/checklists/progress';
import { formatDateRange, getLocalDay } from '@/domain/records/dateRange';
import { PHASE_LABELS, PHOTO_PHASES } from '@/domain/records/photoPhase';
import { formatCount } from '@/domain/text/formatCount';
import type { ChecklistItem } from '@/types/checklist';
import type { Measurement } from '@/types/measurement';
import type { Photo } from '@/types/photo';
import type { Judgment } from '@/types/reading';

import { SECTION_NAMES, type Report, type ReportRecords, type SectionName } from './report';

/** No-break spaces keep each number on the same line as its label. */
function joinTotals(totals: string[]): string {
  return totals.map(total => total.replace(/ /g, '\u00A0')).join(' · ');
}

function formatMeasurementTotals(measurements: Measurement[]): string {
  // Loading stops one record past the limit, so the totals would be incomplete.
  if (measurements.length > MAX_REPORT_MEASUREMENT_COUNT) {
    return `More than ${formatCount(MAX_REPORT_MEASUREMENT_COUNT, 'record')}`;
  }
  const readings = measurements.filter(measurement => measurement.kind !== 'calc');
  const calculationCount = measurements.length - readings.length;
  const countJudgment = (judgment: Judgment) =>
    readings.filter(reading => reading.judgment === judgment).length;
  const formatTotal = (judgment: Judgment, label: string = judgment) =>
    `${countJudgment(judgment).toLocaleString('en')} ${label}`;
  return joinTotals([
    formatCount(measurements.length, 'record'),
    formatTotal('OK'),
    formatTotal('NG'),
    ...(countJudgment('NONE') > 0 ? [formatTotal('NONE', 'not judged')] : []),
    ...(calculationCount > 0 ? [formatCount(calculationCount, 'calculation')] : []),
  ]);
}

function formatPhotoTotals(photos: Photo[]): string {
  const phaseTotals = PHOTO_PHASES.flatMap(phase => {
    const count = photos.filter(photo => photo.phase === phase).length;
    return count > 0 ? [`${count} ${PHASE_LABELS[phase].toLowerCase()}`] : [];
  });
  return joinTotals([formatCount(photos.length, 'photo'), ...phaseTotals]);
}

/** "9/12 checked · 7 OK · 1 NG · 1 NA". */
export function formatItemTotals(items: ChecklistItem[]): string {
  const progress = computeProgress(items);
  const naCount = items.filter(item => item.state === 'NA').length;
  return joinTotals([
    `${formatProgress(progress)} checked`,
    `${progress.okCount} OK`,
    `${progress.ngCount} NG`,
    ...(naCount > 0 ? [`${naCount} NA`] : []),
  ]);
}

export function formatSectionTotals(name: SectionName, records: ReportRecords): string {
  if (records[name].length === 0) {
    return 'None';
  }
  switch (name) {
    case 'measurements':
      return formatMeasurementTotals(records.measurements);
    case 'photos':
      return formatPhotoTotals(records.photos);
    case 'checklists': {
      const items = records.checklists.flatMap(checklist => checklist.items);
      return `${formatCount(records.checklists.length, 'checklist')} · ${formatItemTotals(items)}`;
    }
  }
}

/** The chosen range, and the days of the first and last record where they differ from it. */
export function formatReportDates(report: Report): string {
  const times = SECTION_NAMES.flatMap(name => report[name].map(record => record.createdAt)).sort();
  const [firstTime, lastTime] = [times[0], times[times.length - 1]];
  const chosenDates = formatDateRange(report.dateRange);
  if (!firstTime || !lastTime) {
    return chosenDates;
  }
  const recordDates = formatDateRange({
    startDay: getLocalDay(firstTime),
    endDay: getLocalDay(lastTime),
  });
  return recordDates === chosenDates ? chosenDates : `${chosenDates} (recorded ${recordDates})`;
}
