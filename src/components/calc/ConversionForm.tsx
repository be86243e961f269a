import { Column } from '@/components/common/layout';
import { NumberField } from '@/components/common/NumberField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { updateUnitPair, type ConversionDraft, type UnitPair } from '@/domain/calc/conversion';
import { ANGLE_UNITS, AREA_UNITS, UNIT_LABELS } from '@/domain/calc/units';

import { UnitSelector } from './UnitSelector';

const DIMENSION_OPTIONS = [
  { value: 'area', label: 'Area' },
  { value: 'angle', label: 'Angle' },
] as const;

type ConversionFormProps = {
  draft: ConversionDraft;
  error: string | null;
  onChange(draft: ConversionDraft): void;
};

export function ConversionForm({ draft, error, onChange }: ConversionFormProps) {
  const pair = draft.unitPairs[draft.dimension];
  const units = draft.dimension === 'area' ? AREA_UNITS : ANGLE_UNITS;

  function handleUnitChange(changes: Partial<UnitPair>) {
    const unitPairs = { ...draft.unitPairs, [draft.dimension]: updateUnitPair(pair, changes) };
    onChange({ ...draft, unitPairs });
  }

  return (
    <Column $gap="md">
      <SegmentedControl
        label="Kind of unit"
        options={DIMENSION_OPTIONS}
        value={draft.dimension}
        onChange={dimension => onChange({ ...draft, dimension })}
      />
      <NumberField
        label="Value"
        unit={UNIT_LABELS[pair.fromUnit]}
        value={draft.text}
        error={error}
        onChangeText={text => onChange({ ...draft, text })}
      />
      <UnitSelector
        label="From"
        units={units}
        value={pair.fromUnit}
        onChange={fromUnit => handleUnitChange({ fromUnit })}
      />
      <UnitSelector
        label="To"
        units={units}
        value={pair.toUnit}
        onChange={toUnit => handleUnitChange({ toUnit })}
      />
    </Column>
  );
}
