import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { UnsavedToast } from '@/components/shell/StorageNotices';
import { Toast } from '@/components/ui/Toast';
import type { ArrestCase } from '@/domain/arrest-case';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { useStores } from '@/providers/AppProvider';

import { WarningBanner } from './WarningBanner';

/**
 * Banners and toasts. They take their space from the bottom of the timeline: above it they would
 * move Undo, and the second tap of a double tap on one would remove an entry.
 */
export function LiveNotices({ arrestCase }: { arrestCase: ArrestCase }): ReactNode {
  const { toastStore, writeQueue } = useStores();
  const hasToast = useStore(toastStore, (state) => state.toast !== null);
  const hasFailedWrite = useStore(writeQueue, (state) => state.hasFailed);
  const { isCompact, gap } = useLiveLayout();
  const spacing = { marginTop: gap };

  // A compact screen has room for one row, in which a toast replaces the banner while it shows.
  return (
    <View>
      {!isCompact && <Toast style={spacing} />}
      <View style={[styles.row, { gap }]}>
        <UnsavedToast style={[styles.narrowNotice, spacing]} />
        {isCompact && hasToast ? (
          <Toast style={[styles.wideNotice, spacing]} />
        ) : (
          <WarningBanner
            arrestCase={arrestCase}
            isNarrow={hasFailedWrite}
            style={[styles.wideNotice, spacing]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  narrowNotice: { flex: 3 },
  wideNotice: { flex: 5 },
});
