import type { CalcResult, CalcType, CalcValues } from '@/types/measurement';

/** One labeled number of a result. */
export type Figure = { label: string; text: string };

export type Calculation = { input: CalcValues; output: CalcValues; figures: Figure[] };

/** `calculation` is null while a field is empty or invalid. Only an invalid field has an error. */
export type Evaluation<FieldName extends string = string> = {
  calculation: Calculation | null;
  errors: Record<FieldName, string | null>;
};

export function createCalcResult(calcType: CalcType, { input, output }: Calculation): CalcResult {
  return { kind: 'calc', judgment: 'NONE', calcType, calcInput: input, calcOutput: output };
}
