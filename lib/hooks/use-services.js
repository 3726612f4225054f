import {createContext, useContext} from 'react';

/** Holds the `AppServices` that `App` provides. */
export const ServicesContext = createContext(null);

/** @returns {import('../app-services').AppServices} */
export function useServices() {
  return useContext(ServicesContext);
}
