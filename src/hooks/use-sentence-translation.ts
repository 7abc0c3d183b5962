import { useEffect, useEffectEvent, useState } from 'react';

import type { HeldSentence } from '@/services/translations/sentences';

import { useGate } from './use-gate';
import { useLoaded } from './use-loaded';
import { useAccount } from './use-services';

/** At the daily limit this opens the Paywall, and a purchase resumes the translation. */
export function useSentenceTranslation(held: HeldSentence) {
  const { translations } = useAccount();
  const gate = useGate();
  const { value: outcome, reload } = useLoaded(`${held.bookId}/${held.sentence.id}`, () =>
    translations.translateSentence(held),
  );

  async function upgrade() {
    if (await gate.requirePremium('sentences', { refused: true })) reload();
  }

  const [hasMetLimit, setHasMetLimit] = useState(false);
  if (outcome?.kind === 'limit' && !hasMetLimit) setHasMetLimit(true);
  const onLimit = useEffectEvent(upgrade);
  useEffect(() => {
    if (hasMetLimit) void onLimit();
  }, [hasMetLimit]);

  return { outcome, retry: reload, upgrade };
}
