import { AppText } from '@/components/ui/app-text';
import { Fill } from '@/components/ui/row';
import { useStoreSelector } from '@/hooks/use-store';
import type { ReadingState } from '@/services/reading/page-display';
import type { ReadingSession } from '@/services/reading/session';

import { BAR_TEXT_PROPS } from './dimensions';

/** Returns undefined when the chapter's title would add nothing to the book's. */
function selectChapterTitle({ view }: ReadingState): string | undefined {
  if (!view) return undefined;
  const { title, chapters } = view.book.outline;
  const chapterTitle = chapters[view.page.chapter]?.title;
  return chapters.length > 1 && chapterTitle !== title ? chapterTitle : undefined;
}

export function RunningTitle({ session }: { session: ReadingSession }) {
  const bookTitle = useStoreSelector(session.state, ({ view }) => view?.book.outline.title);
  const chapterTitle = useStoreSelector(session.state, selectChapterTitle);
  const titles = [bookTitle, chapterTitle].filter(Boolean);
  return (
    <Fill accessible role="heading" aria-label={titles.join(' · ')}>
      {titles.map((title) => (
        <AppText key={title} variant="caption" color="textSecondary" {...BAR_TEXT_PROPS}>
          {title}
        </AppText>
      ))}
    </Fill>
  );
}
