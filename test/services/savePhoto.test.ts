import { createMarkup } from '@/domain/photo/createMarkup';
import { savePhoto } from '@/services/photo/savePhoto';
import { StorageFullError } from '@/types/errors';

import { createFakeServices } from '../support/fakeServices';
import { buildCheckPlumb, buildMarkup } from '../support/guides';
import { createSolidImage, loadTestFonts } from '../support/images';
import { createPinholeCamera, createPost } from '../support/pinholeCamera';
import { FIRST_PAGE } from '../support/testStore';

const ORIGINAL_BYTES = Buffer.from('original bytes');
const canvasFonts = loadTestFonts();
const { photo: geometry, projectToLayer } = createPinholeCamera();
const NEW_SOURCE = {
  type: 'new',
  temporaryUri: 'file:///cache/photo.jpg',
  capturePose: geometry.capturePose,
  hasCenterLine: false,
};

let services;

beforeEach(async () => {
  services = await createFakeServices({ canvasFonts });
  services.fileStore.temporaryFiles.set(NEW_SOURCE.temporaryUri, ORIGINAL_BYTES);
});

/** A `leanDeg` of null gives markup without a plumb check. */
function buildPlumbMarkup(leanDeg) {
  const points = createPost({ leanDeg }).map(projectToLayer);
  return buildMarkup({ checkPlumb: leanDeg === null ? null : buildCheckPlumb(points) });
}

async function getPhoto() {
  const [site] = await services.recordStore.listSites();
  return site && (await services.recordStore.listPhotos(site.id))[0];
}

/** Saves a new photo, or saves the stored one again. */
async function saveMarkup(markup, overrides = {}) {
  const photo = await getPhoto();
  return savePhoto(services, {
    source: photo ? { type: 'saved', photo } : NEW_SOURCE,
    image: createSolidImage(60, 80),
    geometry,
    markup,
    site: { type: 'new', name: 'Tanaka house' },
    phase: 'other',
    ...overrides,
  });
}

function listMeasurements() {
  return services.recordStore.listMeasurements({}, FIRST_PAGE);
}

async function getStoredState() {
  return {
    photo: await getPhoto(),
    measurements: await listMeasurements(),
    files: new Map(services.fileStore.files),
    temporaryFiles: new Map(services.fileStore.temporaryFiles),
  };
}

test('stores markup that reopens unchanged', async () => {
  const annotation = { type: 'text', color: 'red', x: 0.5, y: 0.5, text: '柱' };
  const markup = { ...buildPlumbMarkup(1.5), annotations: [annotation] };
  await saveMarkup(markup);

  const photo = await getPhoto();
  expect(photo).toMatchObject({ widthPx: 3024, heightPx: 4032, layers: { length: 3 } });
  expect(createMarkup({ type: 'saved', photo }, 'blue')).toEqual(markup);
});

test('links one angle measurement to the photo', async () => {
  await saveMarkup(buildPlumbMarkup(1.5));

  const { id, siteId } = await getPhoto();
  expect(await listMeasurements()).toMatchObject([
    { photoId: id, siteId, valueDeg: 88.5, targetDeg: 90, method: { placement: 'camera' } },
  ]);
});

test('a re-save replaces the rendered files and keeps the original untouched', async () => {
  await saveMarkup(buildMarkup());
  const earlierPhoto = await getPhoto();
  await saveMarkup(buildMarkup({ hasCenterLine: true }));

  const { renderedPath, thumbnailPath } = await getPhoto();
  const { files } = services.fileStore;
  expect(renderedPath).not.toBe(earlierPhoto.renderedPath);
  expect([...files.keys()]).toEqual([earlierPhoto.originalPath, renderedPath, thumbnailPath]);
  expect(files.get(earlierPhoto.originalPath)).toEqual(ORIGINAL_BYTES);
});

test('a re-save changes the phase and keeps the site and the time', async () => {
  await saveMarkup(buildMarkup());
  const { id, siteId, createdAt } = await getPhoto();
  await saveMarkup(buildMarkup(), { phase: 'after', site: { type: 'new', name: 'Other' } });

  expect(await getPhoto()).toMatchObject({ id, siteId, createdAt, phase: 'after' });
});

test.each([
  [[null], 'none', []],
  [[null, 1.5], 'added', [88.5]],
  [[1.5, 1.51], 'unchanged', [88.5]],
  [[1.5, 0.2], 'changed', [89.8, 88.5]],
  [[1.5, -1.5], 'changed', [88.5, 88.5]],
  [[1.5, null], 'removed', [88.5]],
  [[1.5, null, 1.5], 'unchanged', [88.5]],
])(
  'saving leans of %j ends as "%s" with the measurements %j',
  async (leansDeg, expectedOutcome, expectedValuesDeg) => {
    let outcome;
    for (const leanDeg of leansDeg) {
      outcome = await saveMarkup(buildPlumbMarkup(leanDeg));
    }

    expect(outcome).toBe(expectedOutcome);
    expect((await listMeasurements()).map(({ valueDeg }) => valueDeg)).toEqual(expectedValuesDeg);
  },
);

describe.each([
  ['fileStore', 'writeFile'],
  ['recordStore', 'savePhoto'],
])('when %s.%s finds the storage full', (serviceName, methodName) => {
  async function expectUnchangedAfterFailure() {
    const expectedState = await getStoredState();
    jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new StorageFullError());

    await expect(saveMarkup(buildPlumbMarkup(2))).rejects.toThrow(StorageFullError);

    expect(await getStoredState()).toEqual(expectedState);
  }

  test('a first save leaves nothing behind', () => expectUnchangedAfterFailure());

  test('a re-save keeps the earlier version whole', async () => {
    await saveMarkup(buildPlumbMarkup(1));
    await expectUnchangedAfterFailure();
  });
});
