/** Keeps the site name, memo and tags in `search_key`, so that a search needs no join. */
function buildSearchKeyTrigger(name: string, event: string, rowCondition: string): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    UPDATE measurement SET search_key = concat_ws(' ',
      (SELECT name_key FROM site WHERE site.id = site_id),
      memo_key,
      (SELECT group_concat(label_key, ' ' ORDER BY label_key)
        FROM measurement_tag JOIN tag ON tag.id = tag_id WHERE measurement_id = measurement.id)
    ) WHERE ${rowCondition};
  END`;
}

// Limits are literals here: a released migration must not change when a constant does.
export const CREATE_SCHEMA = [
  `CREATE TABLE site (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    name_key TEXT NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 500),
    last_sequence_number INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE tag (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 24),
    label_key TEXT NOT NULL UNIQUE,
    last_used_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE photo (
    id TEXT PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    phase TEXT NOT NULL CHECK (phase IN ('before', 'after', 'other')),
    original_path TEXT NOT NULL,
    rendered_path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    width_px INTEGER NOT NULL CHECK (width_px > 0),
    height_px INTEGER NOT NULL CHECK (height_px > 0),
    created_at TEXT NOT NULL,
    capture_pose TEXT CHECK (capture_pose IS NULL OR json_valid(capture_pose)),
    guide TEXT NOT NULL CHECK (json_valid(guide)),
    layers TEXT NOT NULL CHECK (json_array_length(layers) <= 200)
  ) STRICT`,
  'CREATE INDEX photo_by_site ON photo (site_id, created_at)',

  `CREATE TABLE measurement (
    id TEXT PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    sequence_number INTEGER NOT NULL CHECK (sequence_number > 0),
    created_at TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('angle', 'level', 'calc')),
    judgment TEXT NOT NULL CHECK (judgment IN ('OK', 'NG', 'NONE')),
    memo_key TEXT NOT NULL,
    search_key TEXT NOT NULL DEFAULT '',
    memo TEXT NOT NULL CHECK (length(memo) <= 500),
    value_deg REAL,
    x_deg REAL,
    y_deg REAL,
    target_deg REAL CHECK (target_deg BETWEEN 0 AND 90),
    threshold_deg REAL CHECK (threshold_deg BETWEEN 0.1 AND 10),
    placement TEXT CHECK (placement IN (
      'faceUp', 'faceDown', 'leftEdge', 'rightEdge', 'uprightBack', 'uprightEdge', 'camera'
    )),
    offset_x_deg REAL,
    offset_y_deg REAL,
    offset_angle_deg REAL,
    offset_method TEXT CHECK (offset_method IN ('zero', 'reversal', 'plumbLine')),
    calc_type TEXT,
    calc_input TEXT CHECK (calc_input IS NULL OR json_valid(calc_input)),
    calc_output TEXT CHECK (calc_output IS NULL OR json_valid(calc_output)),
    is_imported INTEGER NOT NULL CHECK (is_imported IN (0, 1)),
    audio_path TEXT,
    photo_id TEXT REFERENCES photo (id) ON DELETE SET NULL,
    UNIQUE (site_id, sequence_number),
    CHECK (kind <> 'angle' OR value_deg IS NOT NULL),
    CHECK (kind <> 'level' OR (x_deg IS NOT NULL AND y_deg IS NOT NULL)),
    CHECK (kind <> 'calc' OR calc_output IS NOT NULL),
    CHECK (kind = 'calc' OR is_imported OR (threshold_deg IS NOT NULL AND placement IS NOT NULL)),
    CHECK (placement IS NULL OR (offset_x_deg + offset_y_deg + offset_angle_deg) IS NOT NULL)
  ) STRICT`,
  // Covers every searched column, so that a search reads only the table rows that it returns.
  `CREATE INDEX measurement_by_time
    ON measurement (created_at, sequence_number, kind, judgment, search_key)`,
  'CREATE INDEX measurement_by_site ON measurement (site_id, created_at, sequence_number)',
  'CREATE INDEX measurement_by_photo ON measurement (photo_id) WHERE photo_id IS NOT NULL',
  'CREATE INDEX measurement_by_audio ON measurement (audio_path) WHERE audio_path IS NOT NULL',

  `CREATE TABLE measurement_tag (
    measurement_id TEXT NOT NULL REFERENCES measurement (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tag (id) ON DELETE CASCADE,
    PRIMARY KEY (measurement_id, tag_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX measurement_tag_by_tag ON measurement_tag (tag_id)',

  buildSearchKeyTrigger('measurement_inserted', 'INSERT ON measurement', 'id = NEW.id'),
  buildSearchKeyTrigger('memo_updated', 'UPDATE OF memo_key ON measurement', 'id = NEW.id'),
  buildSearchKeyTrigger('site_renamed', 'UPDATE OF name_key ON site', 'site_id = NEW.id'),
  buildSearchKeyTrigger('tag_linked', 'INSERT ON measurement_tag', 'id = NEW.measurement_id'),
  buildSearchKeyTrigger('tag_unlinked', 'DELETE ON measurement_tag', 'id = OLD.measurement_id'),

  `CREATE TABLE calibration (
    placement TEXT NOT NULL CHECK (placement IN (
      'faceUp', 'faceDown', 'leftEdge', 'rightEdge', 'uprightBack', 'uprightEdge',
      'camera0', 'camera1', 'camera2', 'camera3'
    )),
    method TEXT NOT NULL CHECK (method IN ('zero', 'reversal', 'plumbLine')),
    axis TEXT NOT NULL CHECK (axis IN ('x', 'y', 'angle')),
    offset_deg REAL NOT NULL,
    set_at TEXT NOT NULL,
    PRIMARY KEY (placement, method, axis),
    CHECK (method <> 'reversal' OR abs(offset_deg) <= 5),
    CHECK (method <> 'plumbLine' OR abs(offset_deg) <= 3)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE checklist_template (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    items TEXT NOT NULL CHECK (json_array_length(items) BETWEEN 1 AND 100)
  ) STRICT`,

  `CREATE TABLE checklist (
    id TEXT PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES site (id) ON DELETE CASCADE,
    template_id TEXT REFERENCES checklist_template (id) ON DELETE SET NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    created_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX checklist_by_site ON checklist (site_id, created_at)',

  `CREATE TABLE checklist_item (
    id TEXT PRIMARY KEY,
    checklist_id TEXT NOT NULL REFERENCES checklist (id) ON DELETE CASCADE,
    item_order INTEGER NOT NULL,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
    state TEXT NOT NULL CHECK (state IN ('unset', 'OK', 'NG', 'NA')),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    photo_id TEXT REFERENCES photo (id) ON DELETE SET NULL,
    UNIQUE (checklist_id, item_order)
  ) STRICT`,
  'CREATE INDEX checklist_item_by_photo ON checklist_item (photo_id) WHERE photo_id IS NOT NULL',

  `CREATE TABLE setting (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value)),
    CHECK (name <> 'thresholdDeg' OR CAST(value AS REAL) BETWEEN 0.1 AND 10),
    CHECK (name <> 'tatamiM2' OR value IN ('1.62', '1.65', '1.82'))
  ) STRICT, WITHOUT ROWID`,
];
