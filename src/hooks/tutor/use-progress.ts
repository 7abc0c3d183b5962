import { readingProgress, reviewsComingUp } from '@/services/tutor/progress';
import { liveWords } from '@/utils/word-lists';

import { useFocusedStore } from '../use-focused-store';
import { useAccount } from '../use-services';

/** Null while loading. */
export function useReadingProgress(today: number, days: number) {
  const { facts } = useAccount();
  const all = useFocusedStore(facts.all);
  return useFocusedStore(facts.loaded) ? readingProgress(all, today, days) : null;
}

/** Null while loading. */
export function useReviewsComingUp(today: number) {
  const { words } = useAccount();
  const live = liveWords(useFocusedStore(words.all), useFocusedStore(words.readOnly));
  return useFocusedStore(words.loaded) ? reviewsComingUp(live, today) : null;
}
