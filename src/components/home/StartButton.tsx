import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PATIENT_ICONS } from '@/components/patient/patient-icons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { PATIENT_TYPE_LABELS } from '@/domain/patient';
import type { PatientType } from '@/domain/patient';
import { useHasActiveCase } from '@/hooks/useActiveCase';
import { useColors } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

interface StartButtonProps {
  patientType: PatientType;
  subtitle: string;
  onPress: () => void;
}

/** Disabled while a case is active, since only one can be. */
export function StartButton({ patientType, subtitle, onPress }: StartButtonProps): ReactNode {
  const { fill, foreground } = useColors();
  const isDisabled = useHasActiveCase();
  const title = `${PATIENT_TYPE_LABELS[patientType]} arrest`;
  const hint = isDisabled ? 'End the active case first' : subtitle;
  const color = isDisabled ? 'neutral' : 'inverse';
  const enabledColor = patientType === 'adult' ? foreground.accent : foreground.pediatric;

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      testID={`start-${patientType}`}
      style={[styles.button, { backgroundColor: isDisabled ? fill : enabledColor }]}
    >
      <Icon icon={PATIENT_ICONS[patientType]} color={color} size="hero" />
      <View style={styles.bottomRow}>
        <View style={styles.text}>
          <AppText variant="digits" color={color}>
            {title}
          </AppText>
          <AppText variant="bodySmall" color={color}>
            {hint}
          </AppText>
        </View>
        <Icon icon={isDisabled ? Lock : ArrowRight} color={color} size="large" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  bottomRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
