import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OptionCard, OptionGrid } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { formatAmount } from '@/domain/formatting';
import { ADULT_SHOCK_JOULES_OPTIONS } from '@/domain/settings';
import { useSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

export function AdultEnergySheet(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <Sheet title="Adult shock energy" cancelLabel="Done">
      <AppText variant="bodySmall" color="neutral">
        Match your defibrillator and local protocol. This energy is suggested for an adult’s first
        shock, and no suggestion for a child exceeds it.
      </AppText>
      <View role="radiogroup" aria-label="Energy" style={styles.options}>
        <OptionGrid>
          {ADULT_SHOCK_JOULES_OPTIONS.map((adultShockJoules) => (
            <OptionCard
              key={adultShockJoules}
              isLarge
              title={formatAmount(adultShockJoules, 'J')}
              isSelected={adultShockJoules === settings.adultShockJoules}
              onPress={() => updateSettings({ adultShockJoules })}
            />
          ))}
        </OptionGrid>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { paddingTop: SPACING.sm },
});
