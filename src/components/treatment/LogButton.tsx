import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { EventDetail } from '@/domain/case-event';
import { describeEventDetail } from '@/domain/event-description';
import { useCaseActions } from '@/hooks/useCaseActions';
import { useLiveLayout } from '@/hooks/useLiveLayout';
import { usePressLock } from '@/hooks/usePressLock';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS, SPACING } from '@/theme';

interface LogButtonProps {
  caseId: string;
  /** What one tap logs; `null` if there is nothing to suggest, in which case a tap opens the sheet. */
  detail: EventDetail | null;
  /** Evaluated at the tap. If it returns `true`, the sheet opens instead. */
  needsConfirmation?: () => boolean;
  /** How many of this treatment the case has. */
  loggedCount: number;
  label: string;
  captions: readonly string[];
  onOpenSheet: () => void;
  testID: string;
}

export function LogButton({
  caseId,
  detail,
  needsConfirmation,
  loggedCount,
  label,
  captions,
  onOpenSheet,
  testID,
}: LogButtonProps): ReactNode {
  const styles = useStyles();
  const { logButtonWidth } = useLiveLayout();
  const { logNow } = useCaseActions(caseId);
  const { isLocked, runLocked, startLock } = usePressLock();
  const color = detail ? 'inverse' : 'primary';

  // An entry made through the sheet locks this button too, so that it is not logged again here.
  const previousCountRef = useRef(loggedCount);
  useEffect(() => {
    if (loggedCount > previousCountRef.current) startLock();
    previousCountRef.current = loggedCount;
  }, [loggedCount, startLock]);

  function handlePress(): void {
    if (isLocked) return;
    if (!detail || needsConfirmation?.()) onOpenSheet();
    else runLocked(() => logNow(detail));
  }

  return (
    <Touchable
      aria-label={detail && !isLocked ? `Log ${describeEventDetail(detail)}` : undefined}
      onPress={handlePress}
      style={[
        styles.button,
        !detail && styles.outlined,
        isLocked && styles.logged,
        { width: logButtonWidth },
      ]}
      testID={testID}
    >
      {isLocked ? (
        <>
          <Icon icon={Check} color="inverse" />
          <AppText variant="heading" color="inverse">
            Logged
          </AppText>
        </>
      ) : (
        <>
          <AppText variant={detail ? 'heading' : 'bodyStrong'} color={color} shrinksToFit>
            {label}
          </AppText>
          {captions.map((caption) => (
            <AppText key={caption} variant="micro" color={color} shrinksToFit>
              {caption}
            </AppText>
          ))}
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.foreground.primary,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.fill },
  logged: {
    flexDirection: 'row',
    gap: SPACING.xs,
    borderWidth: 0,
    backgroundColor: colors.foreground.success,
  },
}));
