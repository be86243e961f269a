import styled from 'styled-components/native';

import { Column, Fill, Row } from '@/components/common/layout';
import { NumberField } from '@/components/common/NumberField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { MaterialDraft } from '@/domain/calc/evaluateMaterial';
import type { MaterialField } from '@/domain/calc/material';
import { AREA_UNITS, LENGTH_UNITS, UNIT_LABELS } from '@/domain/calc/units';

import { UnitSelector } from './UnitSelector';

const DIMENSION_OPTIONS = [
  { value: 'area', label: 'By area' },
  { value: 'length', label: 'By length' },
] as const;

type MaterialFormProps = {
  draft: MaterialDraft;
  errors: Record<MaterialField, string | null>;
  onChange(draft: MaterialDraft): void;
};

export function MaterialForm({ draft, errors, onChange }: MaterialFormProps) {
  const { texts, units } = draft;
  const isArea = draft.dimension === 'area';
  const unitLabel = UNIT_LABELS[units[draft.dimension]];
  const getFieldProps = (name: MaterialField) => ({
    value: texts[name],
    error: errors[name],
    onChangeText: (text: string) => onChange({ ...draft, texts: { ...texts, [name]: text } }),
  });
  return (
    <Column $gap="md">
      <SegmentedControl
        label="Kind of quantity"
        options={DIMENSION_OPTIONS}
        value={draft.dimension}
        onChange={dimension => onChange({ ...draft, dimension })}
      />
      <UnitSelector
        label="Measured in"
        units={isArea ? AREA_UNITS : LENGTH_UNITS}
        value={units[draft.dimension]}
        onChange={unit => onChange({ ...draft, units: { ...units, [draft.dimension]: unit } })}
      />
      <NumberField
        label={isArea ? 'Area' : 'Length'}
        unit={unitLabel}
        {...getFieldProps('quantity')}
      />
      <FieldRow $gap="lg">
        <Fill>
          <NumberField label="Coverage per unit" unit={unitLabel} {...getFieldProps('coverage')} />
        </Fill>
        <LossColumn>
          <NumberField label="Loss" unit="%" {...getFieldProps('lossPercent')} />
        </LossColumn>
      </FieldRow>
    </Column>
  );
}

const FieldRow = styled(Row)`
  align-items: flex-start;
`;

const LossColumn = styled.View`
  width: 44%;
`;
