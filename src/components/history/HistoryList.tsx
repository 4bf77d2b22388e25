import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getHistoryRows } from '@/domain/case-history';
import type { CaseHistory } from '@/hooks/useCaseHistory';
import { useUnsavedCaseIds } from '@/hooks/useUnsavedCaseIds';
import { SPACING } from '@/theme';

import { CaseCard } from './CaseCard';

export function HistoryList({ history }: { history: CaseHistory }): ReactNode {
  const { items, status, loadNextPage, retryFailedRead } = history;
  const unsavedCaseIds = useUnsavedCaseIds();
  const isFocused = useIsFocused();
  const rows = useMemo(() => getHistoryRows(items), [items]);

  return (
    <FlashList
      // A new first case resets the scroll position, so a case just saved is in view.
      key={items[0]?.id}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: row }) =>
        row.type === 'month' ? (
          <View style={styles.month}>
            <SectionLabel>{row.title}</SectionLabel>
          </View>
        ) : (
          <CaseCard item={row.item} isUnsaved={unsavedCaseIds.includes(row.item.id)} />
        )
      }
      onEndReached={isFocused ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      ListFooterComponent={
        status === 'error' ? (
          <Banner
            color="critical"
            icon={Database}
            message="Some cases could not be loaded."
            actionLabel="Try again"
            onPress={retryFailedRead}
            style={styles.banner}
          />
        ) : null
      }
      contentContainerStyle={styles.content}
      testID="history-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  month: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  banner: { marginHorizontal: SPACING.lg },
});
