import { createContext, use } from 'react';

/** The device adapters that the entry point handed to the app. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
