import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectAuth, selectMemberId } from '@store/authSlice';
import { createQueryClient } from './createQueryClient';
import { createPersistOptions } from './persistence';

/**
 * Gives each account its own QueryClient and remounts `children` with it, so no
 * state or late response of one account reaches the next.
 */
export function AccountQueryProvider({ children }) {
  const { isRestored } = useSelector(selectAuth);
  const memberId = useSelector(selectMemberId);

  if (!isRestored) {
    return null;
  }
  return (
    <MemberQueryProvider key={memberId} memberId={memberId}>
      {children}
    </MemberQueryProvider>
  );
}

function MemberQueryProvider({ memberId, children }) {
  const store = useStore();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({
      memberId,
      isSignedIn: () =>
        memberId !== undefined && memberId === selectMemberId(store.getState()),
    }),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

function RestoreGate({ children }) {
  return useIsRestoring() ? null : children;
}
