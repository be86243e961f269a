import type Fraction from 'fraction.js';

import type { CalcValues } from '@/types/measurement';

import type { Calculation, Evaluation, Figure } from './calculation';
import { convertToFraction } from './convertToFraction';
import { formatExact, formatRounded, formatRoundedDegrees } from './formatNumber';
import { parseSlope, type Slope, type SlopeDraft, type SlopeInputUnit } from './parseSlope';
import { UNIT_RUNS } from './slope';

const UNIT_SUFFIXES = { degrees: '°', percent: ' %', sun: ' sun' };

/** "1/2.5". A run below 1 gets a third decimal, which steep slopes need to stay distinct. */
function formatRatio(tangent: Fraction): string {
  if (tangent.equals(0)) {
    return 'No slope';
  }
  const run = tangent.abs().inverse();
  return `${tangent.lt(0) ? '−' : ''}1/${formatRounded(run, run.lt(1) ? 3 : 2)}`;
}

function describeInput(input: Slope['input']): CalcValues {
  if (input.unit === 'ratio') {
    return {
      text: `Rise ${formatExact(input.rise)} over run ${formatExact(input.run)}`,
      values: { unit: input.unit, rise: input.rise.valueOf(), run: input.run.valueOf() },
    };
  }
  return {
    text: `Slope ${formatExact(input.value)}${UNIT_SUFFIXES[input.unit]}`,
    values: { unit: input.unit, value: input.value.valueOf() },
  };
}

function createCalculation({ input, angleDeg, tangent }: Slope): Calculation {
  const percent = tangent.mul(UNIT_RUNS.percent);
  const sun = tangent.mul(UNIT_RUNS.sun);
  const figuresByUnit: Record<SlopeInputUnit, Figure> = {
    degrees: { label: 'Angle', text: formatRoundedDegrees(convertToFraction(angleDeg)) },
    percent: { label: 'Percent', text: formatRounded(percent, 2) + UNIT_SUFFIXES.percent },
    sun: { label: 'Rise per 10', text: formatRounded(sun, 2) + UNIT_SUFFIXES.sun },
    ratio: { label: 'Rise / run', text: formatRatio(tangent) },
  };
  const figures = Object.entries(figuresByUnit)
    .filter(([unit]) => unit !== input.unit)
    .map(([, figure]) => figure);
  const output = {
    text: figures.map(figure => figure.text).join(' · '),
    values: { angleDeg, percent: percent.valueOf(), sun: sun.valueOf() },
  };
  return { input: describeInput(input), output, figures };
}

/** Gives the slope in the three units other than `draft.unit`. */
export function evaluateSlope(draft: SlopeDraft): Evaluation<'slope'> {
  const { value: slope, error } = parseSlope(draft);
  return { calculation: slope && createCalculation(slope), errors: { slope: error } };
}
