import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The device adapters that the entry point handed to the app. `index.js` lists them. */
export function useServices() {
  return useContext(ServicesContext);
}
