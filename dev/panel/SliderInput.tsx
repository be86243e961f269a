import { useState, type ChangeEvent } from 'react';

type SliderInputProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
};

export function SliderInput({ label, value, min, max, onChange }: SliderInputProps) {
  // Holds incomplete input, such as a lone minus sign, until the field loses focus.
  const [typedText, setTypedText] = useState<string | null>(null);
  const roundedValue = Number(value.toFixed(1));

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    setTypedText(target.type === 'number' ? target.value : null);
    if (Number.isFinite(target.valueAsNumber)) {
      onChange(target.valueAsNumber);
    }
  }

  const inputProps = { min, max, step: 0.1, onChange: handleChange };
  return (
    <label>
      <span>{label}</span>
      <input type="range" value={roundedValue} {...inputProps} />
      <input
        type="number"
        aria-label={`${label} value`}
        value={typedText ?? roundedValue}
        onBlur={() => setTypedText(null)}
        {...inputProps}
      />
    </label>
  );
}
