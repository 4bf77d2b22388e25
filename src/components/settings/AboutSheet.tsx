import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/shell/Logo';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { DISCLAIMER_TEXT } from '@/domain/labels';
import { SPACING } from '@/theme';

const STATEMENTS = [
  { icon: ShieldCheck, title: 'A support tool only', text: DISCLAIMER_TEXT },
  {
    icon: BookOpen,
    title: 'AHA 2025 guidelines',
    text: 'Doses, energies and targets follow the American Heart Association’s 2025 guidelines at second hand. No clinician has reviewed them.',
  },
  {
    icon: Lock,
    title: 'Cases exist on this phone only',
    text: 'They are not in backups. If you remove the app or lose the phone, they are gone.',
  },
];

export function AboutSheet(): ReactNode {
  return (
    <Sheet title="About" cancelLabel="Done">
      <View style={styles.identity}>
        <Logo size={48} />
        <View>
          <AppText variant="title">ResusTempo</AppText>
          <AppText variant="bodySmall" color="neutral">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
      </View>
      <RowCard>
        {STATEMENTS.map(({ icon, title, text }) => (
          <View key={title} style={styles.statement}>
            <ListRow
              leading={<IconBadge icon={icon} color="accent" />}
              title={title}
              subtitle={text}
            />
          </View>
        ))}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  statement: { paddingVertical: SPACING.xs },
});
