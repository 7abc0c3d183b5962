import { createContext, use } from 'react';

import type { Account, Services } from '@/services/compose';

import { useStore } from './use-store';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the root component.');
  return services;
}

/** The services of whoever is reading. They are replaced at sign-in and sign-out. */
export function useAccount(): Account {
  return useStore(useServices().account);
}
