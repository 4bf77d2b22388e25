import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/providers/AppProvider';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Lower case; completes the labels "Increase …" and "Decrease …". */
  name: string;
  value: number;
  range: { min: number; max: number; step: number };
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  name,
  value,
  range,
  formatValue = String,
  onChange,
}: StepperProps): ReactNode {
  const { screenReader } = useServices();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    screenReader.announceMessage(formatValue(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${name}`}
        disabled={value <= range.min}
        onPress={() => changeValue(value - range.step)}
      />
      <AppText variant="heading" isCentered style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Increase ${name}`}
        disabled={value >= range.max}
        onPress={() => changeValue(value + range.step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
