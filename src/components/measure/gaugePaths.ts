import { convertToRadians } from '@/domain/math/angles';
import type { Point } from '@/types/geometry';

/** Both gauges are drawn around the origin at this radius, then scaled. */
export const GAUGE_RADIUS = 100;
export const GAUGE_VIEW_BOX = '-100 -100 200 200';

/** Every `rotationDeg` is clockwise from the top. */
function computePolarPoint(radius: number, rotationDeg: number): Point {
  const rotationRad = convertToRadians(rotationDeg);
  return { x: radius * Math.sin(rotationRad), y: -radius * Math.cos(rotationRad) };
}

function formatPolarPoint(radius: number, rotationDeg: number): string {
  const { x, y } = computePolarPoint(radius, rotationDeg);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildArcPath(radius: number, startDeg: number, endDeg: number): string {
  const largeArcFlag = endDeg - startDeg > 180 ? 1 : 0;
  const arc = `A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPolarPoint(radius, endDeg)}`;
  return `M${formatPolarPoint(radius, startDeg)}${arc}`;
}

type TickOptions = {
  sweepDeg: number;
  intervalCount: number;
  innerRadius: number;
  outerRadius: number;
};

/** Evenly spaced radial lines over a sweep that is centered on the top. */
export function buildTickPath({
  sweepDeg,
  intervalCount,
  innerRadius,
  outerRadius,
}: TickOptions): string {
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const rotationDeg = (index / intervalCount - 0.5) * sweepDeg;
    return `M${formatPolarPoint(innerRadius, rotationDeg)}L${formatPolarPoint(outerRadius, rotationDeg)}`;
  }).join('');
}
