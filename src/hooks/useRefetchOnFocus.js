import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refetches a query each time its screen is shown, since screens stay mounted. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
