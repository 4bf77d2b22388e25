import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/providers/AppProvider';
import { MOTION } from '@/theme';
import type { TextVariant } from '@/theme';

import { AppText } from './AppText';

/** The heading of a sheet or dialog. It takes the screen reader's focus once it is on screen. */
export function OverlayTitle({
  title,
  variant,
}: {
  title: string;
  variant: TextVariant;
}): ReactNode {
  const { screenReader } = useServices();
  const headingRef = useRef<View>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (headingRef.current) screenReader.focusElement(headingRef.current);
    }, MOTION.durationMs);
    return () => clearTimeout(timeout);
  }, [screenReader]);

  return (
    <View ref={headingRef} role="heading" accessible style={styles.heading}>
      <AppText variant={variant}>{title}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%' },
});
