import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PaginatedList, RetryNotice } from '@components/common';
import { CollapseIfBlocked } from '@components/member/CollapseIfBlocked';
import { QuestionCard } from '@components/question/QuestionCard';
import { useIsOnline } from '@hooks/useIsOnline';
import { useFeed } from '@queries/questions';
import { FeedEmptyState } from './FeedEmptyState';
import { useRefreshAtTop } from './useRefreshAtTop';

export function FeedList({ criteria, onSubjectPress, onClearFilters }) {
  const { t } = useTranslation('feed');
  const list = useFeed(criteria);
  const isOnline = useIsOnline();
  const handleScroll = useRefreshAtTop(list);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <>
      {isOnline && list.query.isRefetchError && !list.query.isFetching && (
        <RetryNotice
          message={t('refreshFailed')}
          onRetry={() => list.query.refetch()}
        />
      )}
      <PaginatedList
        ref={listRef}
        list={list}
        onScroll={handleScroll}
        renderItem={({ item }) => (
          <CollapseIfBlocked post={item}>
            <QuestionCard question={item} onSubjectPress={onSubjectPress} />
          </CollapseIfBlocked>
        )}
        emptyState={
          <FeedEmptyState criteria={criteria} onClearFilters={onClearFilters} />
        }
      />
    </>
  );
}
