import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveTimeline } from '@/components/timeline/LiveTimeline';
import { AntiarrhythmicRow } from '@/components/treatment/AntiarrhythmicRow';
import { EpinephrineRow } from '@/components/treatment/EpinephrineRow';
import { ShockRow } from '@/components/treatment/ShockRow';
import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import type { ArrestCase } from '@/domain/arrest-case';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { SPACING } from '@/theme';

import { CyclePanel } from './CyclePanel';
import { LiveNotices } from './LiveNotices';
import { QuickButtons } from './QuickButtons';
import { TopBar } from './TopBar';

export function LiveScreen({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { margin, gap, maxFontScale, protocolNoteHeight } = useLiveLayout();
  return (
    <ScreenFrame>
      <MaxFontScaleContext value={maxFontScale}>
        <View style={[styles.content, { paddingHorizontal: margin }]}>
          <View style={{ gap }}>
            <TopBar arrestCase={arrestCase} />
            <CyclePanel arrestCase={arrestCase} />
            <EpinephrineRow arrestCase={arrestCase} />
            <ShockRow arrestCase={arrestCase} />
            <AntiarrhythmicRow arrestCase={arrestCase} />
          </View>
          <View style={[styles.protocolNote, { height: protocolNoteHeight }]}>
            <AppText variant="caption" color="neutral">
              Suggested values: check local protocol.
            </AppText>
          </View>
          <View style={[styles.content, { gap }]}>
            <QuickButtons arrestCase={arrestCase} />
            <LiveTimeline arrestCase={arrestCase} />
          </View>
          <LiveNotices arrestCase={arrestCase} />
        </View>
      </MaxFontScaleContext>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  protocolNote: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACING.xs },
});
