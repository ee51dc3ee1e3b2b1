import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns `{ api, realtime, photos, push }`. `push` is optional. */
export function useServices() {
  return useContext(ServicesContext);
}
