import { StyleSheet, View } from 'react-native';

import { Fill } from '@/components/common/layout';
import { computeDirection } from '@/domain/measurement/direction';
import type { ReadyReadout } from '@/domain/measurement/readout';
import { useLayoutSize, type LayoutSize } from '@/hooks/useLayoutSize';
import type { ReadoutStore } from '@/stores/readoutStore';

import { AngleDial } from './AngleDial';
import { BubbleLevel } from './BubbleLevel';
import { FIGURE_HEIGHT, FIGURE_WIDTH, SideFigures } from './SideFigures';

/** The largest gauge that leaves room for the figures, either beside it or above it. */
function computeGaugeLayout({ width, height }: LayoutSize) {
  const sizeBesideFigures = Math.min(width - 2 * FIGURE_WIDTH, height);
  const sizeBelowFigures = Math.min(width, height - FIGURE_HEIGHT);
  return sizeBesideFigures >= sizeBelowFigures
    ? { size: sizeBesideFigures, top: 0 }
    : { size: sizeBelowFigures, top: FIGURE_HEIGHT };
}

type GaugeRowProps = { store: ReadoutStore; readout: ReadyReadout };

/** The mode's gauge, in whatever space is left, with a figure in each upper corner. */
export function GaugeRow({ store, readout }: GaugeRowProps) {
  const [layoutSize, handleLayout] = useLayoutSize();
  const layout = layoutSize && computeGaugeLayout(layoutSize);
  const { placement, result } = readout;
  const renderGauge = (size: number) =>
    result.kind === 'level' ? (
      <BubbleLevel store={store} size={size} judgment={result.judgment} />
    ) : (
      <AngleDial
        store={store}
        size={size}
        placement={placement}
        result={result}
        direction={computeDirection(readout)}
      />
    );
  return (
    <Fill onLayout={handleLayout}>
      {layout && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.gauge, { top: layout.top }]}>
          {renderGauge(layout.size)}
        </View>
      )}
      <SideFigures readout={readout} />
    </Fill>
  );
}

const styles = StyleSheet.create({
  // The moving layers extend past the gauge, and must not intercept taps on the controls there.
  gauge: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
