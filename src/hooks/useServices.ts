import { createContext, use } from 'react';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('Services are only available inside <App>.');
  return services;
}

export const useDevice = () => useServices().device;
