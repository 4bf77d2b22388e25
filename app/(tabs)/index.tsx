import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HomeHeader } from '@/components/home/HomeHeader';
import { ReadinessRow } from '@/components/home/ReadinessRow';
import { StartButton } from '@/components/home/StartButton';
import { TabScreen } from '@/components/shell/TabScreen';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { createPatient } from '@/domain/patient';
import { useStartCase } from '@/hooks/useCaseNavigation';
import { SPACING } from '@/theme';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function HomeRoute(): ReactNode {
  const startCase = useStartCase();
  return (
    <TabScreen header={<HomeHeader />}>
      <FormScrollView contentStyle={styles.content}>
        <StartButton
          patientType="adult"
          subtitle="Starts the clock now"
          onPress={() => startCase(createPatient('adult'))}
        />
        <StartButton
          patientType="pediatric"
          subtitle="Doses and energy by weight"
          onPress={() => router.navigate('/pediatric-setup')}
        />
        <ReadinessRow />
      </FormScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.md },
});
