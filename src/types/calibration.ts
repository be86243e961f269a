import type { QuarterTurn } from './geometry';
import type { Offset, OffsetMethod, Placement } from './reading';

export type CalibrationPlacement = Placement | `camera${QuarterTurn}`;

export type CalibrationKey = { placement: CalibrationPlacement; method: OffsetMethod };

export type Calibration = CalibrationKey & { offset: Offset; setAt: string };

export interface CalibrationStore {
  listCalibrations(): Promise<Calibration[]>;
  /** Replaces the calibration that has the same placement and method. */
  saveCalibration(calibration: Calibration): Promise<void>;
  deleteCalibration(key: CalibrationKey): Promise<void>;
  deleteAllCalibrations(): Promise<void>;
}
