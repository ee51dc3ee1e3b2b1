// Android's AsyncStorage cannot read a value above about 2 MB.
const MAX_QUERY_BYTES = 900_000;
const MAX_PAGE_COUNT = 3;

/** Serializes the most recently updated queries that fit in MAX_QUERY_BYTES. */
export function serializeCache(persistedClient) {
  const candidates = persistedClient.clientState.queries
    .map(createQuerySnapshot)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const encoder = new TextEncoder();
  const queries = [];
  let remainingBytes = MAX_QUERY_BYTES;
  for (const query of candidates) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }

  return JSON.stringify({
    ...persistedClient,
    clientState: { ...persistedClient.clientState, queries },
  });
}

function createQuerySnapshot(query) {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data, MAX_PAGE_COUNT),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Socket events are missed while the app is closed.
      isInvalidated: true,
    },
  };
}

/** Keeps the first `pageCount` pages of an infinite query. Other data is unchanged. */
export function truncatePages(data, pageCount) {
  if (!data?.pages) {
    return data;
  }
  return {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}
