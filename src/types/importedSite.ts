import type { Judgment } from './reading';

/** An angle in degrees, a level's X and Y in degrees, or the text of a calculation's result. */
export type QrValues =
  | { kind: 'angle'; values: [valueDeg: number] }
  | { kind: 'level'; values: [xDeg: number, yDeg: number] }
  | { kind: 'calc'; values: [text: string] };

/** `time` is an ISO 8601 string in UTC. */
export type QrRecord = QrValues & { judgment: Judgment; time: string };

/** The contents of a QR payload. */
export type ImportedSite = {
  siteName: string;
  /** In the payload's order, which is newest first. */
  records: QrRecord[];
  /** The number of the sender's records that the payload leaves out. */
  omittedCount: number;
};

export interface ImportStore {
  /** Creates a site with its records. A name that is in use gets a numeric suffix. */
  importSite(site: ImportedSite): Promise<{ id: string; name: string }>;
}
