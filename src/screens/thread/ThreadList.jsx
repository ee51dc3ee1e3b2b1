import { useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useMe } from '@queries/me';
import { useLoadReplyPage } from '@queries/thread/useThread';
import { FloatingPill } from './FloatingPill';
import { canPostReply } from './questionState';
import { ThreadFooter } from './ThreadPlaceholders';
import { ThreadRow } from './ThreadRow';
import { buildThreadRows, DIVIDER_ROW_INDEX } from './threadRows';
import { useScrollToReply } from './useScrollToReply';
import { useUnseenReplies } from './useUnseenReplies';

const STICKY_ROW_INDICES = [DIVIDER_ROW_INDEX];
const VIEWABILITY_CONFIG = {
  minimumViewTime: 0,
  viewAreaCoveragePercentThreshold: 10,
};

export function ThreadList({ query, onQuestionVisibilityChange }) {
  const { t } = useTranslation('thread');
  const { data: thread, isFetching, refetch } = query;
  const { question, nextCursor } = thread;
  const { params } = useRoute();
  const me = useMe();
  const listRef = useRef(null);
  const [isListLoaded, setIsListLoaded] = useState(false);

  const rows = useMemo(
    () => buildThreadRows(thread, me.blockedMemberIds),
    [thread, me.blockedMemberIds],
  );
  const pageLoad = useLoadReplyPage(question.id);
  const refreshProps = usePullToRefresh(() => refetch({ throwOnError: true }));
  const { unseenReplyIds, markRepliesSeen } = useUnseenReplies(thread);
  const { scrollToReply, highlightedReplyId, isLoadingReply } =
    useScrollToReply({
      questionId: question.id,
      listRef,
      rows,
      isListLoaded,
      isFetching,
    });

  // Each navigation makes a new `params` object, even to the same reply.
  useEffect(() => {
    if (params.replyId) {
      scrollToReply(params.replyId);
    }
  }, [params, scrollToReply]);

  function loadNextPage() {
    if (nextCursor && !pageLoad.isPending) {
      pageLoad.mutate(nextCursor);
    }
  }

  function handleViewableItemsChanged({ viewableItems }) {
    const visibleRows = viewableItems.map(({ item }) => item);
    onQuestionVisibilityChange(
      visibleRows.some(row => row.type === 'question'),
    );
    markRepliesSeen(visibleRows.filter(row => row.reply).map(row => row.id));
  }

  function showFirstUnseenReply() {
    scrollToReply(unseenReplyIds[0]);
    markRepliesSeen(unseenReplyIds);
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        renderItem={({ item, target }) => (
          <ThreadRow
            row={item}
            question={question}
            canReply={canPostReply(question, me)}
            highlightedReplyId={highlightedReplyId}
            isPinned={target === 'StickyHeader'}
            scrollToReply={scrollToReply}
          />
        )}
        stickyHeaderIndices={
          rows[DIVIDER_ROW_INDEX].type === 'leads'
            ? STICKY_ROW_INDICES
            : undefined
        }
        ListFooterComponent={
          <ThreadFooter
            hasNextPage={Boolean(nextCursor)}
            error={pageLoad.error}
            onRetry={loadNextPage}
          />
        }
        onLoad={() => setIsListLoaded(true)}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        {...refreshProps}
      />
      {isLoadingReply && <FloatingPill label={t('loadingReply')} />}
      {!isLoadingReply && unseenReplyIds.length > 0 && (
        <FloatingPill
          label={t('newReplies', { count: unseenReplyIds.length })}
          onPress={showFirstUnseenReply}
        />
      )}
    </View>
  );
}
