import { buildMeasurementInsert } from '@/database/measurementCommands';

import { buildAngleResult, buildLevelResult, buildPhotoChange } from './records';

export const MARKUP_TEXT = '<script>alert(1)</script> <img src=x> &amp; &';

const OFFSET = { xDeg: 0, yDeg: 0, angleDeg: 1.2 };
const RESULTS = [
  buildLevelResult(),
  buildAngleResult({ method: { placement: 'leftEdge', offset: OFFSET, offsetMethod: 'reversal' } }),
  buildLevelResult({ xDeg: -1.2, yDeg: 0.4, judgment: 'NG' }),
  buildAngleResult({ method: { placement: 'uprightEdge', offset: OFFSET, offsetMethod: 'zero' } }),
  buildAngleResult({
    valueDeg: 0.9,
    targetDeg: 0,
    judgment: 'NG',
    method: { placement: 'camera', offset: OFFSET, offsetMethod: 'plumbLine' },
  }),
  buildAngleResult({ method: null, thresholdDeg: null, targetDeg: null }),
  {
    kind: 'calc',
    judgment: 'NONE',
    calcType: 'material',
    calcInput: { text: '25 m² ÷ 1.62, 10 % loss', values: {} },
    calcOutput: { text: '16 net, 17 with loss', values: {} },
  },
];

const repeatText = (text, length) => text.repeat(length).slice(0, length);

const NOTES = [
  'Ridge beam, north end',
  '',
  'Shim and check again\nbefore the screed',
  '浴室の床、排水口に向けて勾配を確認',
  '',
  repeatText('The sill was packed at the east corner and checked again after fixing. ', 500),
  '',
  repeatText('北側の土台を調整し、固定した後にもう一度水平を確認した。', 500),
  MARKUP_TEXT,
  repeatText('W', 500),
  repeatText('1\n', 500),
];
const TAG_LABELS = [['roof'], [], ['posts', 'タイル'], []];
const PHASES = ['after', 'other', 'before'];
const ITEM_STATES = ['OK', 'OK', 'NG', 'NA', 'unset'];
const ITEM_TEXTS = ['Posts are plumb', '土台の水平', repeatText('アンカーボルトの締め付け。', 200)];

const selectCyclically = (items, index) => items[index % items.length];

async function seedChecklist(recordStore, siteId, name, notes, photoId) {
  const items = Array.from({ length: 25 }, (_, index) => selectCyclically(ITEM_TEXTS, index));
  const templateId = await recordStore.createTemplate({ name, items });
  const checklistId = await recordStore.startChecklist({ siteId, templateId });
  for (const { id, order } of (await recordStore.getChecklist(checklistId)).items) {
    await recordStore.updateChecklistItem({
      id,
      state: selectCyclically(ITEM_STATES, order),
      note: selectCyclically(notes, order),
      photoId: order === 2 ? photoId : null,
    });
  }
}

/**
 * Stores a site with every kind of record, and resolves to its photos, whose files it does not
 * write. Measurements are an hour apart from 09:00 local time on 4 January 2027.
 */
export async function seedReportSite({ recordStore, database }, options) {
  const { name = 'Tanaka house', note = '', notes = NOTES } = options;
  const { measurementCount = 0, photoCount = 0, checklistNames = [] } = options;
  const siteId = await recordStore.createSite({ name, note });
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    const phase = selectCyclically(PHASES, index);
    const change = buildPhotoChange(siteId, { id: `photo-${index}`, phase });
    await recordStore.savePhoto(change);
    photos.push(change.photo);
  }
  const commands = Array.from({ length: measurementCount }, (_, index) => {
    const result = selectCyclically(RESULTS, index);
    return buildMeasurementInsert({
      id: `measurement-${index}`,
      siteId,
      result,
      isImported: result.method === null,
      photoId: result.method?.placement === 'camera' ? photos[index]?.id : undefined,
      tagLabels: selectCyclically(TAG_LABELS, index),
      memo: selectCyclically(notes, index),
      createdAt: new Date(2027, 0, 4, 9 + index).toISOString(),
    });
  });
  if (measurementCount > 0) {
    await database.executeBatch(commands.flat());
  }
  for (const checklistName of checklistNames) {
    await seedChecklist(recordStore, siteId, checklistName, notes, photos[0]?.id ?? null);
  }
  return photos;
}
