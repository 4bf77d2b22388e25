import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PatientSheet } from '@/components/patient/PatientSheet';
import { PATIENT_ICONS } from '@/components/patient/patient-icons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ArrestCase } from '@/domain/arrest-case';
import { getPatient } from '@/domain/case-queries';
import { formatAmount } from '@/domain/formatting';
import { describePatient } from '@/domain/patient';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

/** Shows the patient type and weight on which every suggestion rests. */
export function PatientButton({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const styles = useStyles();
  const { openSheet } = useOverlays();
  const { logButtonWidth } = useLiveLayout();
  const patient = getPatient(arrestCase);
  const { patientType, weightKg, isWeightEstimated } = patient;
  const isChild = patientType === 'pediatric';
  const color = isChild ? 'pediatric' : 'primary';
  const typeLabel = isChild ? 'Child' : 'Adult';
  const weightText = weightKg === null ? '? kg' : formatAmount(weightKg, 'kg');
  const isIconVisible = !isWeightEstimated && weightText.length <= '102.5 kg'.length;

  return (
    <Touchable
      aria-label={`Patient: ${describePatient(patient)}`}
      onPress={() => openSheet(<PatientSheet arrestCase={arrestCase} />)}
      style={[styles.button, isChild && styles.childButton, { width: logButtonWidth }]}
      testID="open-patient"
    >
      {isIconVisible && <Icon icon={PATIENT_ICONS[patientType]} color={color} />}
      {isChild || weightKg !== null ? (
        <View style={styles.text}>
          <AppText variant="micro" color={color}>
            {isWeightEstimated ? `${typeLabel} · estimated` : typeLabel}
          </AppText>
          <AppText variant="heading" color={color} shrinksToFit>
            {weightText}
          </AppText>
        </View>
      ) : (
        <AppText variant="bodyStrong">{typeLabel}</AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  childButton: { borderColor: colors.foreground.pediatric, backgroundColor: colors.tint.pediatric },
  text: { flexShrink: 1 },
}));
