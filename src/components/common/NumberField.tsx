import { Platform } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps = Omit<TextFieldProps, 'accessory' | 'characterLimit'> & { unit?: string };

// iOS's numeric pads have no minus sign and no slash.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField({ unit, ...props }: NumberFieldProps) {
  return (
    <TextField
      keyboardType={KEYBOARD_TYPE}
      returnKeyType="done"
      autoCorrect={false}
      selectTextOnFocus
      maxLength={MAX_LENGTH.typedNumber}
      accessory={unit ? <Text variant="heading">{unit}</Text> : null}
      {...props}
    />
  );
}
