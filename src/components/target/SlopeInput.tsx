import styled from 'styled-components/native';

import { Column, Fill, Row } from '@/components/common/layout';
import { NumberField } from '@/components/common/NumberField';
import { SegmentedControl, type SelectOption } from '@/components/common/SegmentedControl';
import { parseField } from '@/domain/calc/parseField';
import { parseSlope, type SlopeDraft, type SlopeInputUnit } from '@/domain/calc/parseSlope';

const UNIT_OPTIONS: SelectOption<SlopeInputUnit>[] = [
  { value: 'degrees', label: 'Degrees' },
  { value: 'percent', label: '%' },
  { value: 'sun', label: 'sun' },
  { value: 'ratio', label: '1/n' },
];

const UNIT_LABELS = { degrees: 'degrees', percent: '%', sun: 'sun' };

type SlopeInputProps = {
  label: string;
  draft: SlopeDraft;
  error: string | null;
  onChange(draft: SlopeDraft): void;
};

/** Assigns a ratio's `error` to its field. Without a valid rise, the run is checked by itself. */
function getRatioErrors(draft: SlopeDraft, error: string | null) {
  const rise = parseField(draft.riseText);
  return rise.value
    ? { riseError: null, runError: error }
    : { riseError: rise.error ?? error, runError: parseSlope({ ...draft, riseText: '1' }).error };
}

/** Edits the input of `parseSlope`. A ratio has two fields, since Android's keypad has no slash. */
export function SlopeInput({ label, draft, error, onChange }: SlopeInputProps) {
  const { riseError, runError } = getRatioErrors(draft, error);
  const fieldProps = {
    value: draft.text,
    onChangeText: (text: string) => onChange({ ...draft, text }),
  };
  return (
    <Column>
      <SegmentedControl
        label="Slope unit"
        options={UNIT_OPTIONS}
        value={draft.unit}
        onChange={unit => onChange({ ...draft, unit })}
      />
      {draft.unit === 'ratio' ? (
        <RatioRow>
          <RiseColumn>
            <NumberField
              label="Rise"
              unit="/"
              value={draft.riseText}
              error={riseError}
              onChangeText={riseText => onChange({ ...draft, riseText })}
            />
          </RiseColumn>
          <Fill>
            <NumberField label="Run" error={runError} {...fieldProps} />
          </Fill>
        </RatioRow>
      ) : (
        <NumberField label={label} unit={UNIT_LABELS[draft.unit]} error={error} {...fieldProps} />
      )}
    </Column>
  );
}

const RatioRow = styled(Row)`
  align-items: flex-start;
`;

const RiseColumn = styled.View`
  width: 34%;
`;
