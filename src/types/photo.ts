import type { PixelSize, Vector3 } from './geometry';
import type { GuideState, Layer } from './layer';
import type { AngleResult } from './measurement';
import type { SiteChoice } from './site';

export type PhotoPhase = 'before' | 'after' | 'other';

/** The camera's state at the shutter. Vectors are calibrated and in the upright photo's axes. */
export type CapturePose = {
  upVectorAtTap: Vector3;
  upVectorAtCapture: Vector3;
  zoom: number;
  /** The camera calibration applied to both vectors, or null when there was none. */
  offsetDeg: number | null;
};

/** The upright size of the original, and how it was taken. */
export type PhotoGeometry = PixelSize & {
  /** Null for a library photo, and for one taken without a sensor reading. */
  capturePose: CapturePose | null;
};

export type Photo = PhotoGeometry & {
  id: string;
  siteId: string;
  phase: PhotoPhase;
  originalPath: string;
  renderedPath: string;
  /** A small JPEG of the rendered image, for grids and links. */
  thumbnailPath: string;
  layers: Layer[];
  guide: GuideState;
  createdAt: string;
};

/** A temporary file from the camera or the library. */
export type NewPhotoSource = {
  type: 'new';
  temporaryUri: string;
  capturePose: CapturePose | null;
  hasCenterLine: boolean;
};

export type EditedPhoto = NewPhotoSource | { type: 'saved'; photo: Photo };

type PhotoChange = {
  photo: Omit<Photo, 'siteId' | 'createdAt'>;
  site: SiteChoice;
  /** Stored as a new measurement linked to the photo. */
  plumbResult: AngleResult | null;
};

export interface PhotoStore {
  /** Newest first. */
  listPhotos(siteId: string): Promise<Photo[]>;
  getPhoto(id: string): Promise<Photo | null>;
  /** Inserts or updates the photo, with its measurement and any new site, in one transaction. */
  savePhoto(change: PhotoChange): Promise<void>;
  deletePhoto(id: string): Promise<void>;
}
