import { formatDateTime } from '@/domain/records/formatTime';
import type { Checklist, ChecklistItem, ChecklistItemState } from '@/types/checklist';

import { JUDGMENT_CELLS } from './measurementSection';
import type { Section } from './paginate';
import { formatPhotoNumber, type EmbeddedPhoto } from './photoSection';
import { formatItemTotals } from './reportTotals';
import { createTableSection, type Cell, type Column } from './tableSection';

const COLUMNS: Column[] = [
  { label: 'No.', widthPx: 48 },
  { label: 'Item', widthPx: 482 },
  { label: 'Photo', widthPx: 82 },
  { label: 'State', widthPx: 84 },
];

const STATE_CELLS: Record<ChecklistItemState, Cell> = {
  OK: JUDGMENT_CELLS.OK,
  NG: JUDGMENT_CELLS.NG,
  NA: { text: 'NA' },
  unset: { text: 'Not checked', style: 'flagged' },
};

function createPhotoCell({ photoId }: ChecklistItem, photos: EmbeddedPhoto[]): Cell {
  if (photoId === null) {
    return { text: '' };
  }
  const index = photos.findIndex(photo => photo.id === photoId);
  return index < 0 ? { text: 'Not included', style: 'muted' } : { text: formatPhotoNumber(index) };
}

export function createChecklistSection(checklist: Checklist, photos: EmbeddedPhoto[]): Section {
  const subtitle = `Started ${formatDateTime(checklist.createdAt)} · ${formatItemTotals(checklist.items)}`;
  return createTableSection(
    { title: `Checklist: ${checklist.name}`, subtitle },
    COLUMNS,
    checklist.items.map(item => ({
      cells: [
        { text: String(item.order + 1) },
        { text: item.text },
        createPhotoCell(item, photos),
        STATE_CELLS[item.state],
      ],
      details: [{ label: 'Note', text: item.note }],
    })),
  );
}
