import { Pressable, StyleSheet } from 'react-native';

import { colors } from '@/theme';

/** Hidden from screen readers, which use the modal's own Close or Cancel button. */
export function Backdrop({ onPress }: { onPress?(): void }) {
  return (
    <Pressable
      testID="backdrop"
      aria-hidden
      focusable={false}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: colors.backdrop } });
