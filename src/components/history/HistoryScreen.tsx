import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/shell/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { LoadErrorState, LoadingState } from '@/components/ui/QueryStates';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatCount } from '@/domain/formatting';
import { useCaseHistory } from '@/hooks/useCaseHistory';

import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactNode {
  const history = useCaseHistory();
  const { items, totalCount, status, retryFailedRead } = history;
  const hasCases = status !== 'pending' && items.length > 0;
  const overline = hasCases ? formatCount(totalCount, 'saved case') : 'Review';

  return (
    <TabScreen header={<ScreenHeader overline={overline} title="History" />}>
      {hasCases ? (
        <HistoryList history={history} />
      ) : (
        <FormScrollView>
          {status === 'pending' && <LoadingState />}
          {status === 'error' && (
            <LoadErrorState title="History could not be loaded" onRetry={retryFailedRead} />
          )}
          {status === 'success' && (
            <EmptyState
              icon={History}
              title="No saved cases yet."
              message="Each case you finish is kept here with its full timeline."
            />
          )}
        </FormScrollView>
      )}
    </TabScreen>
  );
}
