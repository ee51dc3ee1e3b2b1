import { useScrollToTop } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PaginatedList } from '@components/common';
import { BlockedPostLine } from '@components/member/BlockedPostLine';
import { QuestionCard } from '@components/question/QuestionCard';
import { useIsBlocked } from '@hooks/useIsBlocked';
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
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('refreshFailed')}
          className="mx-4 my-1"
        />
      )}
      <PaginatedList
        ref={listRef}
        list={list}
        onScroll={handleScroll}
        renderItem={({ item }) => (
          <FeedItem question={item} onSubjectPress={onSubjectPress} />
        )}
        emptyState={
          <FeedEmptyState criteria={criteria} onClearFilters={onClearFilters} />
        }
      />
    </>
  );
}

function FeedItem({ question, onSubjectPress }) {
  const isBlocked = useIsBlocked(question.author);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [question.id]);

  if (isBlocked && !isExpanded) {
    return <BlockedPostLine onShow={() => setIsExpanded(true)} />;
  }
  return <QuestionCard question={question} onSubjectPress={onSubjectPress} />;
}
