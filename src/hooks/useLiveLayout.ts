import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLiveLayout } from '@/theme';
import type { LiveLayout } from '@/theme';

export function useLiveLayout(): LiveLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return getLiveLayout(width, height - top - bottom, fontScale);
}
