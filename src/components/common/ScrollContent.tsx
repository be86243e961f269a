import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme';

/** Padded scrolling content that keeps the focused field in view when the keyboard shrinks it. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minimumOffset = top + height + spacing.xxxl - layout.height;
        if (scrollOffsetRef.current < minimumOffset) {
          scrollViewRef.current?.scrollTo({ y: minimumOffset });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
