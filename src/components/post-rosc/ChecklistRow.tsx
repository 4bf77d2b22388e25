import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatClockTime } from '@/domain/formatting';
import type { ChecklistItem } from '@/domain/post-rosc';
import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS } from '@/theme';

/** A follow-up item with its target, and the time at which it was ticked. */
export function ChecklistRow({
  item: { title, target, doneAtMs },
}: {
  item: ChecklistItem;
}): ReactNode {
  const styles = useStyles();
  const isDone = doneAtMs !== null;
  return (
    <ListRow
      title={title}
      titleNote={isDone ? `at ${formatClockTime(doneAtMs)}` : undefined}
      subtitle={target}
      leading={
        <View style={[styles.checkbox, isDone && styles.checkedBox]}>
          {isDone && <Icon icon={Check} color="inverse" size="small" />}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ foreground }) => ({
  checkbox: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: foreground.neutral,
  },
  checkedBox: { borderColor: foreground.success, backgroundColor: foreground.success },
}));
