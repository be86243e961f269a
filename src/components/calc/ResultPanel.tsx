import styled from 'styled-components/native';

import { Text } from '@/components/common/Text';
import type { Calculation, Evaluation } from '@/domain/calc/calculation';
import { colors, spacing } from '@/theme';

/** Fits one row of figures and one line of inputs, so that a result does not move the fields. */
const MIN_PANEL_HEIGHT = 100;

/** Longer results use smaller type, to fit a 360-point row. */
function selectFigureVariant({ figures }: Calculation) {
  const characterCount = figures.reduce((count, figure) => count + figure.text.length, 0);
  if (characterCount <= 18) {
    return 'value';
  }
  return characterCount <= 26 ? 'title' : 'label';
}

function CalculationSummary({ calculation }: { calculation: Calculation }) {
  const variant = selectFigureVariant(calculation);
  return (
    <>
      <FigureRow>
        {calculation.figures.map(({ label, text }) => (
          <FigureCell key={label} accessible aria-label={`${label}: ${text}`}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text testID="calc-figure" variant={variant} isTabular>
              {text}
            </Text>
          </FigureCell>
        ))}
      </FigureRow>
      <Text
        testID="calc-input"
        variant={variant === 'label' ? 'caption' : 'label'}
        color="textSecondary"
      >
        {calculation.input.text}
      </Text>
    </>
  );
}

type ResultPanelProps = { evaluation: Evaluation; emptyMessage: string };

export function ResultPanel({ evaluation, emptyMessage }: ResultPanelProps) {
  const hasError = Object.values(evaluation.errors).some(error => error !== null);
  return (
    <Panel testID="calc-result" aria-live="polite">
      {evaluation.calculation ? (
        <CalculationSummary calculation={evaluation.calculation} />
      ) : (
        <Text color="textSecondary" align="center">
          {hasError ? 'Correct the input marked in red.' : emptyMessage}
        </Text>
      )}
    </Panel>
  );
}

const Panel = styled.View`
  min-height: ${MIN_PANEL_HEIGHT}px;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
  background-color: ${colors.surface};
`;

const FigureRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.md}px;
`;

const FigureCell = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
