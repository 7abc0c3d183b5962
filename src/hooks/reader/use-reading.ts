import { useEffect, useState } from 'react';

import { createReading, type Reading } from '@/services/reading/reading';
import type { RootParams } from '@/types/navigation';

import { useServices } from '../use-services';

/** Lasts as long as the component, through a sign-in too. */
export function useReading(params: RootParams['Reader']): Reading {
  const services = useServices();
  const [reading] = useState(() => createReading(services, params));
  useEffect(() => reading.start(), [reading]);
  return reading;
}
