import { Field } from '@/components/common/Field';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { UNIT_LABELS } from '@/domain/calc/units';

type UnitSelectorProps<Unit> = {
  label: string;
  units: Unit[];
  value: Unit;
  onChange(unit: Unit): void;
};

export function UnitSelector<Unit extends keyof typeof UNIT_LABELS>({
  units,
  ...props
}: UnitSelectorProps<Unit>) {
  const options = units.map(unit => ({ value: unit, label: UNIT_LABELS[unit] }));
  return (
    <Field label={props.label}>
      <SegmentedControl options={options} {...props} />
    </Field>
  );
}
