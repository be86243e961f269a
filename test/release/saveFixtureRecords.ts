import { createCalcResult } from '@/domain/calc/calculation';
import { evaluateConversion } from '@/domain/calc/conversion';
import { evaluateMaterial } from '@/domain/calc/evaluateMaterial';
import { evaluateSlope } from '@/domain/calc/evaluateSlope';
import { getCurrentTime } from '@/domain/records/identity';
import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';
import { saveMeasurement } from '@/services/saveMeasurement';

import { buildConversionDraft, buildMaterialDraft } from '../support/calcDrafts';
import { EXAMPLE_PAYLOAD } from '../support/qrPayloads';
import { buildAngleResult, buildLevelResult, buildNewMeasurement } from '../support/records';
import { saveFixturePhotos } from './saveFixturePhotos';

/** Every value differs from its default, so that a lost setting is detected. */
const SETTINGS = {
  thresholdDeg: 0.8,
  tatamiM2: 1.82,
  areaUnit: 'tsubo',
  measureMode: 'angle',
  targetDeg: 21.8,
  uprightTargetDeg: null,
  slopeUnit: 'sun',
  isCalibrationPromptDismissed: true,
  guideColor: 'red',
  isGuideGridVisible: true,
  isMicrophoneRefused: true,
};

const ZERO_OFFSET = { xDeg: 1.2, yDeg: -0.4, angleDeg: 0 };
const REVERSAL_OFFSET = { xDeg: 0, yDeg: 0, angleDeg: 0.35 };

const CALIBRATIONS = [
  { placement: 'faceUp', method: 'zero', offset: ZERO_OFFSET },
  { placement: 'leftEdge', method: 'reversal', offset: REVERSAL_OFFSET },
  { placement: 'camera0', method: 'plumbLine', offset: { xDeg: 0, yDeg: 0, angleDeg: -0.6 } },
];

const RESULTS = [
  buildLevelResult({
    yDeg: -1.2,
    judgment: 'NG',
    method: { placement: 'faceUp', offset: ZERO_OFFSET, offsetMethod: 'zero' },
  }),
  buildAngleResult({
    method: { placement: 'leftEdge', offset: REVERSAL_OFFSET, offsetMethod: 'reversal' },
  }),
  buildAngleResult({ targetDeg: null, judgment: 'NONE' }),
  ...Object.entries({
    convert: evaluateConversion(buildConversionDraft('10', 'tsubo', 'm2'), 1.62),
    slope: evaluateSlope({ unit: 'sun', text: '4', riseText: '1' }),
    material: evaluateMaterial(buildMaterialDraft('25', '1.62', '10')),
  }).map(([calcType, { calculation }]) => createCalcResult(calcType, calculation)),
];

async function saveMeasurements(services, siteId) {
  // The app never parses a voice memo, so any bytes represent one.
  const temporaryAudioUri = 'file:///cache/memo.m4a';
  services.fileStore.temporaryFiles.set(temporaryAudioUri, Buffer.from('voice memo'));
  const notes = { tagLabels: ['タイル', 'Floor'], memo: '浴室の床\n𠮷田さん立会い' };
  await saveMeasurement(services, buildNewMeasurement(siteId, { ...notes, temporaryAudioUri }));
  for (const result of RESULTS) {
    await saveMeasurement(services, buildNewMeasurement(siteId, { result }));
  }
}

async function saveChecklists(recordStore, siteId) {
  const templateId = await recordStore.createTemplate({
    name: '引渡し検査',
    items: ['建具', '床', '外壁', 'Roof'],
  });
  const { items } = await recordStore.getChecklist(
    await recordStore.startChecklist({ siteId, templateId }),
  );
  const [photo] = await recordStore.listPhotos(siteId);
  const changes = [
    { state: 'OK' },
    { state: 'NG', note: '傷あり', photoId: photo.id },
    { state: 'NA' },
  ];
  for (const [index, change] of changes.entries()) {
    await recordStore.updateChecklistItem({ id: items[index].id, ...change });
  }

  const deletedTemplateId = await recordStore.createTemplate({ name: '上棟', items: ['金物'] });
  await recordStore.startChecklist({ siteId, templateId: deletedTemplateId });
  await recordStore.deleteTemplate(deletedTemplateId);
}

/**
 * Stores one record of every variant. The main site's last measurement is deleted, so
 * `nextSequenceNumber` cannot be derived from its rows.
 */
export async function saveFixtureRecords(services) {
  const { recordStore } = services;
  await recordStore.updateSettings(SETTINGS);
  for (const calibration of CALIBRATIONS) {
    await recordStore.saveCalibration({ ...calibration, setAt: getCurrentTime() });
  }
  await recordStore.importSite(decodeQrPayload(EXAMPLE_PAYLOAD));

  const siteId = await recordStore.createSite({ name: '山田邸, 2階', note: '鍵は現場監督が保管' });
  await saveMeasurements(services, siteId);
  await saveFixturePhotos(services, { type: 'existing', id: siteId });
  await saveChecklists(recordStore, siteId);

  const { id, sequenceNumber } = await recordStore.createMeasurement(buildNewMeasurement(siteId));
  await recordStore.deleteMeasurement(id);
  return { siteId, nextSequenceNumber: sequenceNumber + 1 };
}
