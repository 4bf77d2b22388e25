import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { StorageUnavailableBanner, UnsavedToast } from '@/components/shell/StorageNotices';
import { FIXED_AREA_MAX_FONT_SCALE, SPACING } from '@/theme';

import { MaxFontScaleContext } from './AppText';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenFrameProps } from './ScreenFrame';
import { Toast } from './Toast';

interface ScreenProps extends ScreenFrameProps {
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
}

/** A fixed header and footer around a body that scrolls, usually a `FormScrollView` or a list. */
export function Screen({ header, footer, hasTabBar, children }: ScreenProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={!hasTabBar} style={styles.body}>
      <ScreenFrame hasTabBar={hasTabBar}>
        <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
          <View style={[styles.fixedArea, styles.header]}>{header}</View>
        </MaxFontScaleContext>
        <View style={styles.body}>{children}</View>
        <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
          <Toast style={styles.notice} />
          <StorageUnavailableBanner style={styles.notice} />
          <UnsavedToast style={styles.notice} />
          {footer && <View style={[styles.fixedArea, styles.footer]}>{footer}</View>}
        </MaxFontScaleContext>
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  fixedArea: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  header: { paddingBottom: SPACING.xs },
  footer: { paddingTop: SPACING.sm },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
