/** One row, of `site_id` and `path`, for each file that a record refers to. */
export const SELECT_SITE_FILES = `SELECT site_id, original_path AS path FROM photo
  UNION ALL SELECT site_id, rendered_path FROM photo
  UNION ALL SELECT site_id, thumbnail_path FROM photo
  UNION ALL SELECT site_id, audio_path FROM measurement WHERE audio_path IS NOT NULL`;
