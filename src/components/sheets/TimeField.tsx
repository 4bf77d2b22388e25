import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow, RowButton } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { NUMBER_FIELD_PROPS } from '@/components/ui/FormField';
import { FocusedFieldContext } from '@/components/ui/FormScrollView';
import { Icon } from '@/components/ui/Icon';
import { LabeledRow } from '@/components/ui/LabeledRow';
import { Touchable } from '@/components/ui/Touchable';
import { formatClockTime } from '@/domain/formatting';
import type { TimeInput } from '@/hooks/useTimeInput';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

interface TimeFieldProps {
  label: string;
  /** The text of the button that opens the editor. */
  prompt: string;
  timeInput: TimeInput;
  stepsSec: readonly number[];
  /** Relates a valid time to the case, as in "04:10 into the arrest". */
  describeTime: (timestampMs: number) => string;
}

function formatStep(stepSec: number): string {
  const magnitudeSec = Math.abs(stepSec);
  const amount = magnitudeSec < 60 ? `${magnitudeSec} s` : `${magnitudeSec / 60} min`;
  return `${stepSec < 0 ? '−' : '+'}${amount}`;
}

/** A clock time that is typed to the second or moved in steps, which works with gloves. */
export function TimeField({
  label,
  prompt,
  timeInput,
  stepsSec,
  describeTime,
}: TimeFieldProps): ReactNode {
  const styles = useStyles();
  const { initialMs, text, result, error, startEditing, setText, shiftTime } = timeInput;
  const setFocusedField = use(FocusedFieldContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (error) setFocusedField?.(fieldRef.current);
  }, [error, setFocusedField]);

  function openEditor(): void {
    startEditing();
    setFocusedField?.(fieldRef.current);
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <LabeledRow label={label}>
        {text === null ? (
          <Touchable aria-label={`${label}: ${prompt}`} onPress={openEditor} style={styles.prompt}>
            <AppText variant="bodyStrong" style={styles.promptText}>
              {prompt}
            </AppText>
            {initialMs !== null && (
              <AppText variant="caption" color="neutral">
                {formatClockTime(initialMs)}
              </AppText>
            )}
            <Icon icon={ChevronRight} color="neutral" size="small" />
          </Touchable>
        ) : (
          <Field
            {...NUMBER_FIELD_PROPS}
            label={label}
            isLabelHidden
            variant="button"
            value={text}
            onChangeText={setText}
            testID="time-input"
          />
        )}
      </LabeledRow>
      {result && !error && (
        <AppText variant="caption" color="neutral" style={styles.hint}>
          {result.isOk ? describeTime(result.value) : 'Hours, minutes and seconds'}
        </AppText>
      )}
      {error ? <FieldMessage color="critical" message={error} /> : null}
      {text !== null && (
        <ButtonRow>
          {stepsSec.map((stepSec) => (
            <RowButton
              key={stepSec}
              label={formatStep(stepSec)}
              onPress={() => shiftTime(stepSec)}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.sm },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  hint: { alignSelf: 'flex-end', marginTop: -SPACING.xs, paddingRight: SPACING.xs },
  promptText: { flex: 1 },
}));
