import { CHECK_ROUNDS } from '@glosa/core/vocabulary/check';
import { CHECK_WORDS } from '@glosa/core/vocabulary/check-words';

import { button, expect } from './fixtures';

/** Completes the open word check, selecting the entries of CHECK_WORDS that satisfy `isKnown`. */
export async function answerWordCheck(page, isKnown) {
  const knownWords = CHECK_WORDS.filter(isKnown).map(({ text }) => text);
  const tiles = page.getByRole('checkbox', { name: new RegExp(`^(${knownWords.join('|')})$`) });
  for (let round = 1; round <= CHECK_ROUNDS; round += 1) {
    await expect(page.getByText(`${round} / ${CHECK_ROUNDS}`)).toBeVisible();
    for (const tile of await tiles.all()) await tile.check();
    await button(page, round < CHECK_ROUNDS ? 'Next' : 'Finish').click();
  }
}
