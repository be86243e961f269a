import { MAX_REPORT_MEASUREMENT_COUNT, MAX_REPORT_PHOTO_COUNT } from '@/constants/limits';
import { isInDateRange } from '@/domain/records/dateRange';
import { PHOTO_PHASES } from '@/domain/records/photoPhase';
import { formatCount } from '@/domain/text/formatCount';
import type { Checklist } from '@/types/checklist';
import type { DateRange } from '@/types/dateRange';
import type { Measurement } from '@/types/measurement';
import type { Photo } from '@/types/photo';
import type { SiteFields } from '@/types/site';

export const REPORT_TITLE = 'Inspection record';

/** In printed order. */
export const SECTION_NAMES = ['measurements', 'photos', 'checklists'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];

export const SECTION_LABELS: Record<SectionName, string> = {
  measurements: 'Measurements',
  photos: 'Photos',
  checklists: 'Checklists',
};

export type SectionSelection = Record<SectionName, boolean>;

export const ALL_SECTIONS: SectionSelection = {
  measurements: true,
  photos: true,
  checklists: true,
};

export type ReportRecords = {
  measurements: Measurement[];
  photos: Photo[];
  checklists: Checklist[];
};

type ReportOptions = { site: SiteFields; dateRange: DateRange; sections: SectionSelection };

/** The records are in printed order. A section that is not selected has none. */
export type Report = ReportOptions & ReportRecords;

/** Converts the store's newest-first lists to printed order: oldest first, and photos by phase. */
export function arrangeRecords(records: ReportRecords, dateRange: DateRange): ReportRecords {
  const isInRange = ({ createdAt }: { createdAt: string }) => isInDateRange(createdAt, dateRange);
  const photos = records.photos.filter(isInRange).reverse();
  return {
    measurements: records.measurements.filter(isInRange).reverse(),
    photos: PHOTO_PHASES.flatMap(phase => photos.filter(photo => photo.phase === phase)),
    checklists: records.checklists.filter(isInRange).reverse(),
  };
}

export function createReport(records: ReportRecords, options: ReportOptions): Report {
  const { sections } = options;
  return {
    ...options,
    measurements: sections.measurements ? records.measurements : [],
    photos: sections.photos ? records.photos : [],
    checklists: sections.checklists ? records.checklists : [],
  };
}

function formatLimitMessage(maxCount: number, noun: string): string {
  return `A PDF holds up to ${formatCount(maxCount, noun)}. Choose a shorter date range.`;
}

/** Returns the reason why `report` cannot be exported, or null when it can. */
export function validateReport(report: Report): string | null {
  if (SECTION_NAMES.every(name => !report.sections[name])) {
    return 'Nothing to export. Tick at least one section.';
  }
  if (SECTION_NAMES.every(name => report[name].length === 0)) {
    return 'Nothing to export. Choose other dates or sections.';
  }
  if (report.measurements.length > MAX_REPORT_MEASUREMENT_COUNT) {
    return formatLimitMessage(MAX_REPORT_MEASUREMENT_COUNT, 'measurement');
  }
  if (report.photos.length > MAX_REPORT_PHOTO_COUNT) {
    return formatLimitMessage(MAX_REPORT_PHOTO_COUNT, 'photo');
  }
  return null;
}
