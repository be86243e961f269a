import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { LayoutSize } from '@/hooks/useLayoutSize';

import { HaloPath } from './HaloPath';

/** The radius of the clear area at the center, which leaves the target visible. */
export const CENTER_GAP = 12;
const TICK_LENGTH = 8;
/** Ticks from the center to the left or the right edge. */
const TICK_COUNT = 6;
const TICKS_PER_GRID_CELL = 2;
const GRID_OPACITY = 0.4;

/** The nonzero multiples of `step` between −`limit` and `limit`, exclusive. */
function listOffsets(step: number, limit: number): number[] {
  const length = Math.round(limit / step) - 1;
  return Array.from({ length }, (_, index) => (index + 1) * step).flatMap(offset => [
    -offset,
    offset,
  ]);
}

type CrosshairProps = { size: LayoutSize; color: string; hasGrid: boolean };

/** Fixed to the screen, so neither it nor its grid shows plumb. */
export function Crosshair({ size: { width, height }, color, hasGrid }: CrosshairProps) {
  const [maxX, maxY] = [width / 2, height / 2];
  const tickStep = maxX / TICK_COUNT;
  const createRulingPath = (step: number, lengthX: number, lengthY: number) =>
    [
      ...listOffsets(step, maxX).map(x => `M${x} ${-lengthY / 2}v${lengthY}`),
      ...listOffsets(step, maxY).map(y => `M${-lengthX / 2} ${y}h${lengthX}`),
    ].join('');
  const axesPath = [-1, 1]
    .map(sign => `M${sign * CENTER_GAP} 0H${sign * maxX}M0 ${sign * CENTER_GAP}V${sign * maxY}`)
    .join('');

  return (
    <Svg
      testID="crosshair"
      style={StyleSheet.absoluteFill}
      width={width}
      height={height}
      viewBox={`${-maxX} ${-maxY} ${width} ${height}`}
    >
      {hasGrid && (
        <G testID="guide-grid" opacity={GRID_OPACITY}>
          <HaloPath
            path={createRulingPath(tickStep * TICKS_PER_GRID_CELL, width, height)}
            color={color}
            strokeWidth={1}
          />
        </G>
      )}
      <HaloPath
        path={axesPath + createRulingPath(tickStep, TICK_LENGTH, TICK_LENGTH)}
        color={color}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
