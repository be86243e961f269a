import { formatCount } from '@/domain/text/formatCount';
import type { RecordCounts } from '@/types/site';

export function countRecords(counts: RecordCounts): number {
  return counts.measurementCount + counts.photoCount + counts.checklistCount;
}

export function sumRecordCounts(sites: RecordCounts[]): RecordCounts {
  const sumCounts = (name: keyof RecordCounts) => sites.reduce((sum, site) => sum + site[name], 0);
  return {
    measurementCount: sumCounts('measurementCount'),
    photoCount: sumCounts('photoCount'),
    checklistCount: sumCounts('checklistCount'),
  };
}

/** "12 measurements, 1 photo and 0 checklists". */
export function formatRecordCounts(counts: RecordCounts): string {
  const measurements = formatCount(counts.measurementCount, 'measurement');
  const photos = formatCount(counts.photoCount, 'photo');
  return `${measurements}, ${photos} and ${formatCount(counts.checklistCount, 'checklist')}`;
}
