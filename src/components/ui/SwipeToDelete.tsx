import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook } from '@/providers/ThemeProvider';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsPressIgnoredContext, Touchable } from './Touchable';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Must be opaque. */
  children: ReactNode;
}

/** Offers Delete on a swipe to the left. The swipe alone deletes nothing. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setRevealed] = useState(false);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderAction(): ReactNode {
    return (
      <View style={styles.action}>
        {isRevealed && (
          <Touchable onPress={handleDelete} style={styles.button}>
            <Icon icon={Trash2} color="inverse" />
            <AppText variant="bodyStrong" color="inverse" maxFontSizeMultiplier={1.2}>
              Delete
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setRevealed(true)}
      onSwipeableClose={() => setRevealed(false)}
    >
      <IsPressIgnoredContext value={isRevealed}>{children}</IsPressIgnoredContext>
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  action: { width: 112 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.foreground.critical,
  },
}));
