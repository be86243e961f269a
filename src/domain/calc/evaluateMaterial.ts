import type Fraction from 'fraction.js';

import type { AreaUnit } from '@/types/settings';

import type { Calculation, Evaluation } from './calculation';
import { formatExact } from './formatNumber';
import {
  calculateExactMaterial,
  MATERIAL_RULES,
  type MaterialField,
  type MaterialInput,
} from './material';
import { parseField } from './parseField';
import { removeUnitSuffix } from './parseSlope';
import { UNIT_LABELS, type LengthUnit } from './units';

type Dimension = 'area' | 'length';

type MaterialUnit = AreaUnit | LengthUnit;

/** The quantity and the coverage are both in `units[dimension]`. */
export type MaterialDraft = {
  texts: MaterialInput<string>;
  dimension: Dimension;
  units: Record<Dimension, MaterialUnit>;
};

export function createMaterialDraft(areaUnit: AreaUnit): MaterialDraft {
  return {
    texts: { quantity: '', coverage: '', lossPercent: '0' },
    dimension: 'area',
    units: { area: areaUnit, length: 'm' },
  };
}

function createCalculation(input: MaterialInput<Fraction>, unit: MaterialUnit): Calculation {
  const { quantity, coverage, lossPercent } = input;
  const { netUnits, unitsWithLoss } = calculateExactMaterial(input);
  const quantityText = `${formatExact(quantity)} ${UNIT_LABELS[unit]}`;
  const coverageText = `${formatExact(coverage)} ${UNIT_LABELS[unit]}`;
  const netText = formatExact(netUnits);
  const withLossText = formatExact(unitsWithLoss);
  return {
    input: {
      text: `${quantityText} ÷ ${coverageText} per unit + ${formatExact(lossPercent)} % loss`,
      values: {
        quantity: quantity.valueOf(),
        coverage: coverage.valueOf(),
        lossPercent: lossPercent.valueOf(),
        unit,
      },
    },
    output: {
      text: `Net ${netText} · with loss ${withLossText}`,
      values: { netUnits: netUnits.valueOf(), unitsWithLoss: unitsWithLoss.valueOf() },
    },
    figures: [
      { label: 'Net units', text: netText },
      { label: 'With loss', text: withLossText },
    ],
  };
}

export function evaluateMaterial({
  texts,
  dimension,
  units,
}: MaterialDraft): Evaluation<MaterialField> {
  const quantity = parseField(texts.quantity, MATERIAL_RULES.quantity);
  const coverage = parseField(texts.coverage, MATERIAL_RULES.coverage);
  const loss = parseField(
    removeUnitSuffix(texts.lossPercent, 'percent'),
    MATERIAL_RULES.lossPercent,
  );
  const errors = { quantity: quantity.error, coverage: coverage.error, lossPercent: loss.error };
  if (!quantity.value || !coverage.value || !loss.value) {
    return { calculation: null, errors };
  }
  const input = { quantity: quantity.value, coverage: coverage.value, lossPercent: loss.value };
  return { calculation: createCalculation(input, units[dimension]), errors };
}
