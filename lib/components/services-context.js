import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('../app-services').AppServices} */
export function useServices() {
  return useContext(ServicesContext);
}
