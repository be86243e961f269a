import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';
import { deleteAllData } from '@/services/deleteAllData';
import { deleteMeasurement, undoMeasurement } from '@/services/deleteMeasurement';
import { deletePhoto } from '@/services/deletePhoto';
import { deleteSite } from '@/services/deleteSite';
import { savePhoto } from '@/services/photo/savePhoto';
import { saveMeasurement } from '@/services/saveMeasurement';

import { buildCheckPlumb, buildMarkup } from './guides';
import { createSolidImage } from './images';
import { createPinholeCamera, createPost } from './pinholeCamera';
import { createPopulatedSite } from './populatedSite';
import { EXAMPLE_PAYLOAD } from './qrPayloads';
import { buildLevelResult } from './records';

const NEW_SITE = { type: 'new', name: '山田邸' };
const SITE_FIELDS = { name: '山田邸', note: '2階' };
const NOTES = { tagLabels: ['roof', '柱'], memo: '北側' };
const TEMPLATE_FIELDS = { name: '引渡し', items: ['建具', '床'] };
const CALIBRATION = {
  placement: 'faceUp',
  method: 'reversal',
  offset: { xDeg: 0.4, yDeg: -0.2, angleDeg: 0 },
  setAt: '2027-01-07T00:00:00.000Z',
};

function createTemporaryFile({ fileStore }, fileName) {
  const uri = `file:///cache/${fileName}`;
  fileStore.temporaryFiles.set(uri, Buffer.from(fileName));
  return uri;
}

function saveWithVoiceMemo(services, site) {
  const temporaryAudioUri = createTemporaryFile(services, 'memo.m4a');
  return saveMeasurement(services, {
    site,
    result: buildLevelResult(),
    temporaryAudioUri,
    ...NOTES,
  });
}

/** Saves a new photo on a new site, or saves `savedPhoto` again. */
function saveWithPlumbCheck(services, savedPhoto) {
  const { photo: geometry, projectToLayer } = createPinholeCamera();
  const checkPlumb = buildCheckPlumb(createPost({ leanDeg: 1.5 }).map(projectToLayer));
  return savePhoto(services, {
    source: savedPhoto
      ? { type: 'saved', photo: savedPhoto }
      : { type: 'new', temporaryUri: createTemporaryFile(services, 'photo.jpg') },
    image: createSolidImage(30, 40),
    geometry,
    markup: buildMarkup({ checkPlumb }),
    site: NEW_SITE,
    phase: 'after',
  });
}

/** Stores the records that `WRITE_OPERATIONS` change, and a site that they do not. */
export async function createTargetRecords(services) {
  const { recordStore } = services;
  await createPopulatedSite(services, 'Sato flat');
  const { siteId, photo, checklistId } = await createPopulatedSite(services, 'Tanaka house');
  const measurement = await saveWithVoiceMemo(services, { type: 'existing', id: siteId });
  await recordStore.saveCalibration(CALIBRATION);
  await recordStore.updateSettings({ thresholdDeg: 1 });
  const [tag] = await recordStore.listTags();
  return {
    siteId,
    photo: await recordStore.getPhoto(photo.id),
    measurement,
    tag,
    checklist: await recordStore.getChecklist(checklistId),
  };
}

const SERVICE_OPERATIONS = {
  'saveMeasurement on an existing site': (services, { siteId }) =>
    saveWithVoiceMemo(services, { type: 'existing', id: siteId }),
  'saveMeasurement on a new site': services => saveWithVoiceMemo(services, NEW_SITE),
  'saveMeasurement without a voice memo': services =>
    saveMeasurement(services, { site: NEW_SITE, result: buildLevelResult(), ...NOTES }),
  undoMeasurement: (services, { measurement }) => undoMeasurement(services, measurement),
  deleteMeasurement: (services, { measurement }) => deleteMeasurement(services, measurement),
  'savePhoto of a new photo': services => saveWithPlumbCheck(services),
  'savePhoto of a saved photo': (services, { photo }) => saveWithPlumbCheck(services, photo),
  deletePhoto: (services, { photo }) => deletePhoto(services, photo),
  deleteSite: (services, { siteId }) => deleteSite(services, siteId),
  deleteAllData: services => deleteAllData(services),
};

/** Builds the argument of each `RecordStore` method that the app calls without a service. */
const STORE_ARGUMENTS = {
  updateMeasurementNotes: ({ measurement }) => ({
    id: measurement.id,
    tagLabels: ['柱', '梁'],
    memo: '南側',
  }),
  createSite: () => SITE_FIELDS,
  updateSite: ({ siteId }) => ({ id: siteId, ...SITE_FIELDS }),
  importSite: () => decodeQrPayload(EXAMPLE_PAYLOAD),
  deleteTag: ({ tag }) => tag.id,
  createTemplate: () => TEMPLATE_FIELDS,
  updateTemplate: ({ checklist }) => ({ id: checklist.templateId, ...TEMPLATE_FIELDS }),
  deleteTemplate: ({ checklist }) => checklist.templateId,
  startChecklist: ({ siteId, checklist }) => ({ siteId, templateId: checklist.templateId }),
  updateChecklistItem: ({ checklist }) => ({
    id: checklist.items[0].id,
    state: 'NG',
    note: '傷',
    photoId: null,
  }),
  deleteChecklist: ({ checklist }) => checklist.id,
  saveCalibration: () => ({ ...CALIBRATION, offset: { xDeg: 1, yDeg: 2, angleDeg: 0 } }),
  deleteCalibration: () => CALIBRATION,
  deleteAllCalibrations: () => undefined,
  updateSettings: () => ({ thresholdDeg: 2, tatamiM2: 1.82 }),
};

/** Every operation that saves or deletes, as `[name, (services, targetRecords) => Promise]`. */
export const WRITE_OPERATIONS = [
  ...Object.entries(SERVICE_OPERATIONS),
  ...Object.entries(STORE_ARGUMENTS).map(([methodName, buildArgument]) => [
    methodName,
    ({ recordStore }, records) => recordStore[methodName](buildArgument(records)),
  ]),
];
