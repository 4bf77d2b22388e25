import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteSheet } from '@/components/sheets/NoteSheet';
import { ProcedureSheet } from '@/components/sheets/ProcedureSheet';
import type { ProcedureGroup } from '@/components/sheets/ProcedureSheet';
import type { ArrestCase } from '@/domain/arrest-case';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useOverlays } from '@/hooks/useOverlays';
import { SPACING } from '@/theme';

import { TileButton } from './TileButton';

export function QuickButtons({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { openSheet } = useOverlays();
  const { quickButtonHeight } = useLiveLayout();

  function openProcedureSheet(group: ProcedureGroup): void {
    openSheet(<ProcedureSheet arrestCase={arrestCase} group={group} />);
  }

  return (
    <View style={[styles.row, { height: quickButtonHeight }]}>
      <TileButton icon={Wind} label="Airway" onPress={() => openProcedureSheet('airway')} />
      <TileButton
        icon={Droplet}
        label={'IV/IO\naccess'}
        onPress={() => openProcedureSheet('access')}
      />
      <TileButton
        icon={Plus}
        label={'Other\nprocedure'}
        onPress={() => openProcedureSheet('other')}
      />
      <TileButton
        icon={ListChecks}
        label="Hs & Ts"
        onPress={() => router.navigate('/live/causes')}
      />
      <TileButton
        icon={NotebookPen}
        label="Note"
        onPress={() => openSheet(<NoteSheet arrestCase={arrestCase} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
});
