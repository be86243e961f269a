import { convertToDegrees, convertToRadians } from '@/domain/math/angles';

import type { ReadyReadout } from './readout';

/** `arrowDeg` is clockwise from the top of the turned readout. */
export const DIRECTIONS = {
  away: { arrowDeg: 0, label: 'Away' },
  right: { arrowDeg: 90, label: 'Right' },
  toward: { arrowDeg: 180, label: 'To you' },
  left: { arrowDeg: -90, label: 'Left' },
};

export type Direction = { arrowDeg: number; label: string | null };

/**
 * The direction in which the work falls or, upright, in which its top leans.
 * Null when the digits show no fall or lean.
 */
export function computeDirection(readout: ReadyReadout): Direction | null {
  const { placement, reading, isUpright, isTiltPositive } = readout;
  if (reading.angleDeg === (isUpright ? 90 : 0)) {
    return null;
  }
  switch (placement) {
    case 'rightEdge':
    case 'uprightEdge':
      return isTiltPositive ? DIRECTIONS.left : DIRECTIONS.right;
    case 'leftEdge':
      return isTiltPositive ? DIRECTIONS.right : DIRECTIONS.left;
    case 'uprightBack':
      return isTiltPositive ? DIRECTIONS.away : DIRECTIONS.toward;
    case 'faceUp':
    case 'faceDown': {
      const fallX = -Math.sin(convertToRadians(reading.xDeg));
      const fallY = -Math.sin(convertToRadians(reading.yDeg));
      return fallX === 0 && fallY === 0
        ? null
        : { arrowDeg: convertToDegrees(Math.atan2(fallX, fallY)), label: null };
    }
  }
}
