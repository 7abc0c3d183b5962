import { placeOf, type WordInSentence } from '@glosa/core/book';
import { MINUTE_MS, type Clock } from '@glosa/core/time';
import { tallyPage } from '@glosa/core/vocabulary/evidence';

import type { Store } from '@/stores/store';
import type { Unsubscribe } from '@/types/device';

import type { Account } from '../compose';
import { sentencesOn, type Page } from '../layout/page';
import type { ReadingSession } from '../reading/session';
import type { WordTaps } from '../reading/word-taps';
import { isWithin, placedTokens, type Span } from './places';

/** A page that is left sooner was flipped past. */
const FASTEST_WORDS_PER_MINUTE = 500;
/** The page or the bubble is drawn first. */
const RECORDING_DELAY_MS = 300;

// Saving the position reports a full phone, and the next record holds what this one would have.
const ignoreFullPhone = () => {};

const soon = (record: () => Promise<void>) =>
  setTimeout(() => record().catch(ignoreFullPhone), RECORDING_DELAY_MS);

type Sources = {
  session: Pick<ReadingSession, 'bookId' | 'lastMove'>;
  taps: Pick<WordTaps, 'tapped'>;
  /** True while the voice reads aloud. */
  speaking: Store<boolean>;
  account: Store<Pick<Account, 'tutor'>>;
  clock: Clock;
};

/** Notes each look-up, and each page that was really read: once, at a reader's pace, unaided. */
export function recordReading({ session, taps, speaking, account, clock }: Sources): Unsubscribe {
  const tappedPlaces = new Set<number>();
  const tappedLemmas = new Set<string>();
  const pagesRead: Span[] = [];
  let visit = { since: clock.now(), heard: speaking.get() };

  function noteTap({ sentence, token }: WordInSentence): void {
    const tapped = sentence.tokens[token];
    if (!tapped || tapped.band === null) return;
    const place = placeOf(sentence) + tapped.start;
    tappedPlaces.add(place);
    tappedLemmas.add(tapped.lemma);
    soon(() => account.get().tutor.noteLookUp(session.bookId, place));
  }

  async function notePage(page: Page, minutes: number): Promise<void> {
    const tokens = placedTokens(sentencesOn(page)).filter(({ place }) => isWithin(page, place));
    const fresh = tokens.filter(({ place }) => !pagesRead.some((read) => isWithin(read, place)));
    if (fresh.length === 0 || tokens.length > minutes * FASTEST_WORDS_PER_MINUTE) return;
    pagesRead.push({ start: page.start, end: page.end });
    const words = fresh.map(({ lemma, band, place }) => ({
      lemma,
      band,
      tapped: tappedPlaces.has(place),
    }));
    await account.get().tutor.notePage(tallyPage(words, tappedLemmas));
  }

  const stops = [
    speaking.subscribe(() => (visit.heard ||= speaking.get())),
    taps.tapped.subscribe(() => {
      const tap = taps.tapped.get();
      if (tap) noteTap(tap.word);
    }),
    session.lastMove.subscribe(() => {
      const move = session.lastMove.get();
      const minutes = (clock.now() - visit.since) / MINUTE_MS;
      if (move?.by === 1 && !visit.heard) soon(() => notePage(move.from.page, minutes));
      visit = { since: clock.now(), heard: speaking.get() };
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
