import { isLastPage, type PageView } from '@/services/reading/view';
import { placesLookedUp } from '@/services/tutor/journal';
import { chapterSpan } from '@/services/tutor/places';

import { useAccount } from '../use-services';
import { useStoreSelector } from '../use-store';

/** Returns the word list to offer: key words on a chapter's first page, and look-ups on its last. */
export function useChapterOffer(view: PageView): 'key-words' | 'look-ups' | null {
  const { outline } = view.book;
  const chapter = chapterSpan(outline, view.page.chapter);
  const endsChapter = view.page.end >= chapter.end || isLastPage(view);
  const offersLookUps = useStoreSelector(
    useAccount().facts.all,
    (facts) => endsChapter && placesLookedUp(facts, outline.id, chapter).size > 0,
  );
  if (offersLookUps) return 'look-ups';
  return view.page.start <= chapter.start ? 'key-words' : null;
}
