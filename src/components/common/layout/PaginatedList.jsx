import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { ErrorState } from '../states/ErrorState';
import { LoadingState } from '../states/LoadingState';
import { QueryPlaceholder } from '../states/QueryPlaceholder';

// By default FlashList would keep newly prepended items above the viewport.
const SCROLL_ANCHORING = { disabled: true };

/** Shows a `list` from useCursorList in each of its states. Other props go to FlashList. */
export function PaginatedList({ list, emptyState, ...listProps }) {
  const { query, items, refreshList } = list;
  const refreshProps = usePullToRefresh(refreshList);

  function loadNextPage() {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      ItemSeparatorComponent={ItemSeparator}
      ListEmptyComponent={
        query.data ? emptyState : <QueryPlaceholder query={query} />
      }
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refreshProps}
      {...listProps}
    />
  );
}

function ListFooter({ query }) {
  if (query.isFetchingNextPage) {
    return <LoadingState cardCount={1} className="pt-2.5" />;
  }
  if (query.isFetchNextPageError) {
    return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  }
  return null;
}

function ItemSeparator() {
  return <View className="h-2.5" />;
}

function getItemId(item) {
  return item.id;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 },
});
