import { useEffect, useReducer } from 'react';
import { useServices } from '@services/ServicesProvider';

/** Returns server time in milliseconds, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs = 30_000) {
  const { api } = useServices();
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return api.getServerNow();
}
