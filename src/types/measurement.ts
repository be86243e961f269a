import type { DateRange } from './dateRange';
import type { Judgment, Offset, OffsetMethod, Placement } from './reading';
import type { SiteChoice } from './site';

/** How a reading was taken. `offsetMethod` is null when no offset applied. */
export type ReadingMethod = {
  placement: Placement | 'camera';
  offset: Offset;
  offsetMethod: OffsetMethod | null;
};

/** `thresholdDeg` and `method` are null only on an imported record. */
type JudgedResult = {
  judgment: Judgment;
  thresholdDeg: number | null;
  method: ReadingMethod | null;
};

export type AngleResult = JudgedResult & {
  kind: 'angle';
  valueDeg: number;
  targetDeg: number | null;
};

export type LevelResult = JudgedResult & { kind: 'level'; xDeg: number; yDeg: number };

/** One side of a calculation: the text that the user saw, and the values behind it. */
export type CalcValues = { text: string; values: Record<string, string | number> };

export type CalcType = 'convert' | 'slope' | 'material';

/** `calcType` and `calcInput` are null only on an imported record. */
export type CalcResult = {
  kind: 'calc';
  judgment: Judgment;
  calcType: CalcType | null;
  calcInput: CalcValues | null;
  calcOutput: CalcValues;
};

export type MeasurementResult = AngleResult | LevelResult | CalcResult;

export type MeasurementKind = MeasurementResult['kind'];

export type MeasurementNotes = { tagLabels: string[]; memo: string };

export type Measurement = MeasurementResult &
  MeasurementNotes & {
    id: string;
    siteId: string;
    siteName: string;
    /** Unique within the site. Reissued only after `undoMeasurement`. */
    sequenceNumber: number;
    isImported: boolean;
    audioPath: string | null;
    photoId: string | null;
    createdAt: string;
  };

export type NewMeasurement = MeasurementNotes & {
  site: SiteChoice;
  result: MeasurementResult;
  audioPath?: string;
};

/** A measurement must meet every condition that is given. */
export type MeasurementFilter = {
  siteId?: string;
  photoId?: string;
  /** Each word must occur in the site name, in a tag or in the memo. */
  query?: string;
  kind?: MeasurementKind;
  judgment?: Judgment;
  dateRange?: DateRange;
};

export type PageRequest = { offset: number; limit: number };

export interface MeasurementStore {
  /** Newest first. */
  listMeasurements(filter: MeasurementFilter, page: PageRequest): Promise<Measurement[]>;
  getMeasurement(id: string): Promise<Measurement | null>;
  /** The newest contact reading created at or after `startTime`. */
  getLatestReading(startTime: string): Promise<Measurement | null>;
  /** Commits the measurement, its tags and any new site. No later failure rejects. */
  createMeasurement(measurement: NewMeasurement): Promise<Measurement>;
  /** Replaces the tags and the memo, which are the only editable fields. */
  updateMeasurementNotes(notes: MeasurementNotes & { id: string }): Promise<void>;
  /** Deletes the row, but not its audio file. The number is never reissued. */
  deleteMeasurement(id: string): Promise<void>;
  /** Deletes the measurement, and releases its number if no later one was issued. */
  undoMeasurement(id: string): Promise<void>;
}
