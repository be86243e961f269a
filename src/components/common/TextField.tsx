import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';

import { replaceControlCharacters } from '@/domain/text/controlCharacters';
import { countCharacters, validateLength } from '@/domain/text/textLength';
import { colors, fonts, radii, sizes, spacing } from '@/theme';

import { Field } from './Field';
import { Row } from './layout';

/** The counter appears once the text reaches this fraction of its limit. */
const COUNTER_VISIBILITY_RATIO = 0.5;

export type TextFieldProps = TextInputProps & {
  label: string;
  value: string;
  error?: string | null;
  /** Longer text is kept and flagged, never truncated. */
  characterLimit?: number;
  /** Shown at the right of the input: a unit or a button. */
  accessory?: ReactNode;
};

export function TextField({
  label,
  error,
  characterLimit = Infinity,
  accessory,
  onChangeText,
  ...props
}: TextFieldProps) {
  const characterCount = countCharacters(props.value);
  const isCounterVisible = characterCount >= characterLimit * COUNTER_VISIBILITY_RATIO;
  const message = error ?? validateLength(props.value, characterLimit);
  return (
    <Field
      label={label}
      error={message}
      annotation={isCounterVisible ? `${characterCount}/${characterLimit}` : undefined}
    >
      <Row>
        <Input
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          $hasError={message !== null}
          onChangeText={text =>
            onChangeText?.(replaceControlCharacters(text, { isMultiline: props.multiline }))
          }
          {...props}
        />
        {accessory}
      </Row>
    </Field>
  );
}

const Input = styled.TextInput<{ $hasError: boolean }>`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 72 : sizes.touchTarget)}px;
  max-height: 140px;
  padding: ${spacing.md}px;
  border-width: 1px;
  border-color: ${({ $hasError }) => ($hasError ? colors.ng : colors.borderStrong)};
  border-radius: ${radii.input}px;
  background-color: ${colors.surface};
  color: ${colors.text};
  font-family: ${fonts.regular};
  font-size: 16px;
`;
