import { judgeAngle, judgeLevel } from './judgment';
import { isReadoutOk, type Readout } from './readout';

/** A reading this close outside the threshold has not clearly left it. */
const EXIT_MARGIN_DEG = 0.2;

function hasLeftOkRange(readout: Readout): boolean {
  if (readout.status !== 'ready') {
    return readout.status !== 'noSignal';
  }
  const { result } = readout;
  const limitDeg = result.thresholdDeg + EXIT_MARGIN_DEG;
  const judgment =
    result.kind === 'level'
      ? judgeLevel(result.xDeg, result.yDeg, limitDeg)
      : judgeAngle(result.valueDeg, result.targetDeg, limitDeg);
  return judgment !== 'OK';
}

/**
 * Returns a function that is true once when a reading settles on OK, and not again until the
 * reading has clearly left the accepted range.
 */
export function createOkDetector(): (readout: Readout, isStable: boolean) => boolean {
  let hasReportedOk = false;
  return (readout, isStable) => {
    if (hasReportedOk) {
      hasReportedOk = !hasLeftOkRange(readout);
      return false;
    }
    hasReportedOk = isStable && isReadoutOk(readout);
    return hasReportedOk;
  };
}
