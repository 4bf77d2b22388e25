import type { ReactNode } from 'react';

import { AboutSheet } from '@/components/settings/AboutSheet';
import { CprCard } from '@/components/settings/CprCard';
import { EpinephrineCard } from '@/components/settings/EpinephrineCard';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { ValueRow } from '@/components/settings/ValueRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { RowCard } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOverlays } from '@/hooks/useOverlays';

export { ErrorBoundary } from '@/components/shell/ErrorBoundary';

export default function SettingsRoute(): ReactNode {
  const { openSheet } = useOverlays();
  return (
    <TabScreen header={<ScreenHeader overline="This phone" title="Settings" />}>
      <FormScrollView>
        <SectionLabel>CPR</SectionLabel>
        <CprCard />
        <SectionLabel>Epinephrine</SectionLabel>
        <EpinephrineCard />
        <SectionLabel>Alerts</SectionLabel>
        <RowCard>
          <SwitchRow settingKey="soundOn" title="Sound" subtitle="Tones and the metronome" />
          <SwitchRow
            settingKey="vibrationOn"
            title="Vibration"
            subtitle="For alerts and logged entries"
          />
        </RowCard>
        <SectionLabel>Privacy</SectionLabel>
        <RowCard>
          <SwitchRow
            settingKey="diagnosticsConsent"
            title="Anonymous diagnostics"
            subtitle="Never includes case content"
          />
          <ValueRow title="About and disclaimer" onPress={() => openSheet(<AboutSheet />)} />
        </RowCard>
      </FormScrollView>
    </TabScreen>
  );
}
