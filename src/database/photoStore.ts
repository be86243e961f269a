import { createId, getCurrentTime } from '@/domain/records/identity';
import type { GuideState, Layer } from '@/types/layer';
import type { CapturePose, Photo, PhotoStore } from '@/types/photo';
import type { SqlCommand, SqlDatabase } from '@/types/sqlDatabase';

import { parseNullableJson, serializeNullableJson } from './jsonColumns';
import { buildMeasurementInsert } from './measurementCommands';
import { buildSiteActivityUpdate, resolveSiteChoice } from './siteCommands';
import { buildInsert } from './sqlCommands';

const SELECT_PHOTOS = `SELECT id, site_id AS siteId, phase, original_path AS originalPath,
    rendered_path AS renderedPath, thumbnail_path AS thumbnailPath, width_px AS widthPx,
    height_px AS heightPx, created_at AS createdAt, capture_pose AS capturePose, guide, layers
  FROM photo`;

type JsonColumns = { layers: string; guide: string; capturePose: string | null };
type PhotoRow = Omit<Photo, keyof JsonColumns> & JsonColumns;

function parsePhotoRow(row: PhotoRow): Photo {
  return {
    ...row,
    layers: JSON.parse(row.layers) as Layer[],
    guide: JSON.parse(row.guide) as GuideState,
    capturePose: parseNullableJson<CapturePose>(row.capturePose),
  };
}

/** An update keeps the site, the original file, its size, its capture pose and its time. */
function buildPhotoUpsert(photo: Photo): SqlCommand {
  return buildInsert(
    'photo',
    {
      id: photo.id,
      site_id: photo.siteId,
      phase: photo.phase,
      original_path: photo.originalPath,
      rendered_path: photo.renderedPath,
      thumbnail_path: photo.thumbnailPath,
      width_px: photo.widthPx,
      height_px: photo.heightPx,
      created_at: photo.createdAt,
      capture_pose: serializeNullableJson(photo.capturePose),
      guide: JSON.stringify(photo.guide),
      layers: JSON.stringify(photo.layers),
    },
    `ON CONFLICT (id) DO UPDATE SET phase = excluded.phase,
      rendered_path = excluded.rendered_path, thumbnail_path = excluded.thumbnail_path,
      guide = excluded.guide, layers = excluded.layers`,
  );
}

export function createPhotoStore(database: SqlDatabase): PhotoStore {
  return {
    async listPhotos(siteId) {
      const rows = await database.executeQuery<PhotoRow>({
        sql: `${SELECT_PHOTOS} WHERE site_id = ? ORDER BY created_at DESC, rowid DESC`,
        params: [siteId],
      });
      return rows.map(parsePhotoRow);
    },

    async getPhoto(id) {
      const [row] = await database.executeQuery<PhotoRow>({
        sql: `${SELECT_PHOTOS} WHERE id = ?`,
        params: [id],
      });
      return row ? parsePhotoRow(row) : null;
    },

    savePhoto({ photo, site, plumbResult }) {
      const { siteId, siteCommand } = resolveSiteChoice(site);
      const createdAt = getCurrentTime();
      const measurementCommands = plumbResult
        ? buildMeasurementInsert({
            id: createId(),
            siteId,
            result: plumbResult,
            photoId: photo.id,
            createdAt,
          })
        : [];
      return database.executeBatch([
        siteCommand,
        buildPhotoUpsert({ ...photo, siteId, createdAt }),
        ...measurementCommands,
      ]);
    },

    deletePhoto: id =>
      database.executeBatch([
        buildSiteActivityUpdate('photo', id),
        { sql: 'DELETE FROM photo WHERE id = ?', params: [id] },
      ]),
  };
}
