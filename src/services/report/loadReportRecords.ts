import { MAX_REPORT_MEASUREMENT_COUNT } from '@/constants/limits';
import { arrangeRecords, type ReportRecords } from '@/domain/report/pdf/report';
import type { DateRange } from '@/types/dateRange';
import type { RecordStore } from '@/types/recordStore';

/** One record past the limit shows that the limit is exceeded. */
export const MEASUREMENT_PAGE = { offset: 0, limit: MAX_REPORT_MEASUREMENT_COUNT + 1 };

export async function loadReportRecords(
  recordStore: RecordStore,
  siteId: string,
  dateRange: DateRange,
): Promise<ReportRecords> {
  const [measurements, photos, checklists] = await Promise.all([
    recordStore.listMeasurements({ siteId, dateRange }, MEASUREMENT_PAGE),
    recordStore.listPhotos(siteId),
    recordStore.listChecklists(siteId),
  ]);
  return arrangeRecords({ measurements, photos, checklists }, dateRange);
}
