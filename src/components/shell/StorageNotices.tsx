import Database from 'lucide-react-native/icons/database';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useStores } from '@/providers/AppProvider';

interface NoticeProps {
  style: StyleProp<ViewStyle>;
}

/** Stays from a failed write until the write queue is empty. */
export function UnsavedToast({ style }: NoticeProps): ReactNode {
  const { writeQueue } = useStores();
  if (!useStore(writeQueue, (state) => state.hasFailed)) return null;
  return (
    <Banner
      color="critical"
      icon={RefreshCw}
      message="Not saved — retry"
      onPress={writeQueue.getState().flushWrites}
      style={style}
    />
  );
}

export function StorageUnavailableBanner({ style }: NoticeProps): ReactNode {
  const { hydrationStore, writeQueue } = useStores();
  const { status, hydrateStores } = useStore(hydrationStore);
  if (status !== 'failed') return null;
  return (
    <Banner
      color="critical"
      icon={Database}
      message="Saved data cannot be opened. You can still run a case."
      actionLabel="Retry"
      onPress={() => writeQueue.getState().flushWrites().then(hydrateStores)}
      style={style}
    />
  );
}
