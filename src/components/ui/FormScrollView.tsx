import { createContext, useCallback, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

/** Registers the focused field with the enclosing `FormScrollView`; `null` on blur. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The scrolling body of a screen or sheet. Its parent shrinks it to make room for the keyboard and
 * the footer, and it then scrolls the focused field, with its error, into the remaining space.
 */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_x, fieldY, _width, fieldHeight) => {
        const { offsetY, height } = viewportRef.current;
        const minOffsetY = fieldY + fieldHeight + SPACING.sm - height;
        scrollViewRef.current?.scrollTo({
          y: Math.min(Math.max(offsetY, minOffsetY), fieldY),
          animated: false,
        });
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={50}
      contentContainerStyle={styles.container}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
