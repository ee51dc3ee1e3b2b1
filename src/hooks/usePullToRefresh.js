import { useState } from 'react';
import { useErrorToast } from './useErrorToast';

/** Returns RefreshControl props. A rejection of `refreshData` shows as a toast. */
export function usePullToRefresh(refreshData) {
  const showErrorToast = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refreshData();
    } catch (error) {
      showErrorToast(error, handleRefresh);
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
