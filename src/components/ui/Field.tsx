import { use, useRef, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { createStyleHook, useColors } from '@/providers/ThemeProvider';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TEXT_STYLES } from '@/theme';
import type { TextVariant } from '@/theme';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { FocusedFieldContext } from './FormScrollView';

/** The share of `characterLimit` from which the counter is shown. */
const COUNTER_THRESHOLD = 0.8;

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Hides the label visually where the title above the field already names it. */
  isLabelHidden?: boolean;
  value: string;
  variant?: TextVariant;
  unit?: string;
  error?: string;
  /** Shows a counter near the limit. It does not itself truncate the text. */
  characterLimit?: number;
}

export function Field({
  label,
  isLabelHidden = false,
  variant = 'body',
  unit,
  selectTextOnFocus,
  error,
  characterLimit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FieldProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors();
  const setFocusedField = use(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setFocused] = useState(false);
  const characterCount = inputProps.value.length;
  // A line height shifts the text of a single-line input off center on iOS.
  const textStyle = { ...TEXT_STYLES[variant], lineHeight: undefined };

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="overline" color="neutral" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          autoComplete="off"
          // Off once focused: Android also selects all at the next layout, which would overwrite a digit.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          placeholderTextColor={foreground.neutral}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          onFocus={(event) => {
            setFocused(true);
            setFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[textStyle, styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {unit ? (
          <AppText variant="button" color="neutral" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
      {error ? <FieldMessage color="critical" message={error} /> : null}
      {characterLimit !== undefined && characterCount >= characterLimit * COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={characterCount > characterLimit ? 'critical' : 'neutral'}
          style={styles.counter}
        >
          {characterCount} of {characterLimit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.foreground.accent },
  invalidBox: { borderColor: colors.foreground.critical },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    color: colors.foreground.primary,
    // The border of the box is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { maxHeight: 128, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  unit: { paddingRight: SPACING.lg },
  counter: { alignSelf: 'flex-end' },
}));
