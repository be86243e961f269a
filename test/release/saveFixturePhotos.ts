import { ImageFormat } from '@shopify/react-native-skia';

import { savePhoto } from '@/services/photo/savePhoto';

import { ANGLE, ARROW, CIRCLE, STAMP, TEXT } from '../support/annotations';
import { buildCheckPlumb, buildFindCenter, buildMarkup } from '../support/guides';
import { createSolidImage } from '../support/images';
import {
  createPinholeCamera,
  createPost,
  getOpeningPoint,
  OPENING_CORNERS,
} from '../support/pinholeCamera';

const PHOTO_SIZE = { widthPx: 240, heightPx: 320 };
const camera = createPinholeCamera({ rollDeg: 2 });

const COMPLETE_MARKUP = buildMarkup(
  {
    hasCenterLine: true,
    findCenter: buildFindCenter(
      [...OPENING_CORNERS, getOpeningPoint({ x: 0.4, y: 0.5 })].map(camera.projectToLayer),
      { columnCount: 3, widthMm: 1820, heightMm: 2000 },
    ),
    checkPlumb: buildCheckPlumb(createPost({ leanDeg: 1.5 }).map(camera.projectToLayer)),
  },
  [ARROW, CIRCLE, { ...TEXT, y: 0.1, text: '柱の傾き' }, { ...ANGLE, y: 0.3 }, STAMP],
);

/** Saves a camera JPEG with every guide tool and layer type, and an unmarked library PNG. */
export async function saveFixturePhotos(services, site) {
  for (const [extension, format, capturePose, markup, phase] of [
    ['jpg', ImageFormat.JPEG, camera.photo.capturePose, COMPLETE_MARKUP, 'before'],
    ['png', ImageFormat.PNG, null, buildMarkup(), 'after'],
  ]) {
    const image = createSolidImage(PHOTO_SIZE.widthPx, PHOTO_SIZE.heightPx);
    const temporaryUri = `file:///cache/photo.${extension}`;
    services.fileStore.temporaryFiles.set(
      temporaryUri,
      Buffer.from(image.encodeToBytes(format, 80)),
    );
    await savePhoto(services, {
      source: { type: 'new', temporaryUri },
      geometry: { ...PHOTO_SIZE, capturePose },
      image,
      markup,
      site,
      phase,
    });
  }
}
