import {useState} from 'react';

/** Returns the props of a `RefreshControl`. Background refetches do not show its spinner. */
export function usePullToRefresh(refetch: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refetch();
    } finally {
      setRefreshing(false);
    }
  };

  return {refreshing, onRefresh};
}
