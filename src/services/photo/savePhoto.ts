import type { SkImage } from '@shopify/react-native-skia';

import { PHOTO_DIRECTORY } from '@/constants/directories';
import { checkPlumb } from '@/domain/guide/checkPlumb';
import { buildLayers } from '@/domain/guide/guideLayers';
import {
  selectPlumbOutcome,
  type PlumbHistory,
  type PlumbOutcome,
} from '@/domain/photo/plumbOutcome';
import { createId } from '@/domain/records/identity';
import { deleteFiles, deleteUncommittedFiles } from '@/services/deleteFiles';
import type { Markup } from '@/types/layer';
import type { EditedPhoto, PhotoGeometry, PhotoPhase } from '@/types/photo';
import type { RecordStore } from '@/types/recordStore';
import type { Services } from '@/types/services';
import type { SiteChoice } from '@/types/site';

import { flattenPhoto } from './flattenPhoto';

export type SavePhotoRequest = {
  source: EditedPhoto;
  /** The image that `loadPhotoImage` returned for `source`. */
  image: SkImage;
  geometry: PhotoGeometry;
  markup: Markup;
  /** Ignored for a saved photo, which stays on the site of its linked measurements. */
  site: SiteChoice;
  phase: PhotoPhase;
};

function createPhotoPath(extension: string): string {
  return `${PHOTO_DIRECTORY}/${createId()}.${extension}`;
}

function getImageExtension(uri: string): string {
  return /\.(png|gif|webp)$/i.exec(uri)?.[1]?.toLowerCase() ?? 'jpg';
}

async function loadPlumbHistory(
  recordStore: RecordStore,
  source: EditedPhoto,
): Promise<PlumbHistory> {
  if (source.type === 'new') {
    return { savedReading: null, linkedResult: null };
  }
  const { photo } = source;
  const [linkedResult = null] = await recordStore.listMeasurements(
    { photoId: photo.id },
    { offset: 0, limit: 1 },
  );
  return { savedReading: checkPlumb(photo.guide.checkPlumb, photo).reading, linkedResult };
}

/**
 * Writes the new files, commits the row, then deletes the files that it replaced.
 * A failure deletes the new files and leaves any earlier version, and the temporary file, intact.
 */
export async function savePhoto(
  {
    recordStore,
    fileStore,
    canvasFonts,
  }: Pick<Services, 'recordStore' | 'fileStore' | 'canvasFonts'>,
  { source, image, geometry, markup, site, phase }: SavePhotoRequest,
): Promise<PlumbOutcome> {
  const savedPhoto = source.type === 'saved' ? source.photo : null;
  const { reading } = checkPlumb(markup.guide.checkPlumb, geometry);
  const outcome = selectPlumbOutcome(reading, await loadPlumbHistory(recordStore, source));
  const photo = {
    ...geometry,
    id: savedPhoto?.id ?? createId(),
    phase,
    originalPath:
      source.type === 'saved'
        ? source.photo.originalPath
        : createPhotoPath(getImageExtension(source.temporaryUri)),
    renderedPath: createPhotoPath('png'),
    thumbnailPath: createPhotoPath('jpg'),
    guide: markup.guide,
    layers: buildLayers(markup, geometry),
  };
  const { pngBase64, thumbnailBase64 } = flattenPhoto(image, photo.layers, canvasFonts);

  const newPaths = [photo.renderedPath, photo.thumbnailPath];
  try {
    if (source.type === 'new') {
      newPaths.push(photo.originalPath);
      await fileStore.importFile(source.temporaryUri, photo.originalPath);
    }
    await fileStore.writeFile(photo.renderedPath, pngBase64);
    await fileStore.writeFile(photo.thumbnailPath, thumbnailBase64);
    await recordStore.savePhoto({
      photo,
      site: savedPhoto ? { type: 'existing', id: savedPhoto.siteId } : site,
      plumbResult:
        reading && (outcome === 'added' || outcome === 'changed') ? reading.result : null,
    });
  } catch (error) {
    await deleteUncommittedFiles({ recordStore, fileStore }, newPaths);
    throw error;
  }

  if (savedPhoto) {
    await deleteFiles(fileStore, [savedPhoto.renderedPath, savedPhoto.thumbnailPath]);
  }
  return outcome;
}
