import { normalizeLine, TEXT_LIMITS } from '@lamplike/rules';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 300;

/** Normalizes, truncates and debounces typed `text`. Blank text applies at once. */
export function useSearchQuery(text) {
  const searchQuery = Array.from(normalizeLine(text))
    .slice(0, TEXT_LIMITS.searchQuery.max)
    .join('');
  const [debouncedQuery] = useDebounce(searchQuery, DEBOUNCE_DELAY_MS);
  return searchQuery === '' ? '' : debouncedQuery;
}
