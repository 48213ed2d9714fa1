import {createContext, useContext, type PropsWithChildren} from 'react';

import type {Services} from './types';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside a ServicesProvider');
  }
  return services;
}
