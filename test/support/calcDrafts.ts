import { createMaterialDraft } from '@/domain/calc/evaluateMaterial';
import { AREA_UNITS } from '@/domain/calc/units';

export function buildConversionDraft(text, fromUnit, toUnit) {
  const dimension = AREA_UNITS.includes(fromUnit) ? 'area' : 'angle';
  return { text, dimension, unitPairs: { [dimension]: { fromUnit, toUnit } } };
}

export function buildMaterialDraft(quantity, coverage, lossPercent) {
  return { ...createMaterialDraft('m2'), texts: { quantity, coverage, lossPercent } };
}
