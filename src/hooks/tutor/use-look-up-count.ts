import { placesLookedUp } from '@/services/tutor/journal';
import type { Span } from '@/services/tutor/places';

import { useAccount } from '../use-services';
import { useStore } from '../use-store';

export function useLookUpCount(bookId: string, span: Span): number {
  return placesLookedUp(useStore(useAccount().facts.all), bookId, span).size;
}
