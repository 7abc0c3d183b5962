import type { WordInSentence } from '@glosa/core/book';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { LoadingState } from '@/components/ui/states';
import { termOf } from '@/services/translations/term';
import type { Gloss } from '@/types/gloss';

import { QuotedSentence } from './quoted-sentence';
import { WordHeading } from './word-heading';

type MissingWordProps = {
  word: WordInSentence;
  /** Undefined while the word is being looked up. */
  reason: Exclude<Gloss['kind'], 'found'> | undefined;
  onRetry(): void;
};

export function MissingWord({ word, reason, onRetry }: MissingWordProps) {
  const { t } = useTranslation(['lookup', 'common']);
  const retry = { label: t('common:retry'), onPress: onRetry };
  return (
    <>
      <WordHeading spanish={termOf(word).surface} />
      {reason ? (
        <Banner message={t(`card.${reason}`)} action={reason === 'offline' ? retry : undefined} />
      ) : (
        <LoadingState />
      )}
      <QuotedSentence word={word} />
    </>
  );
}
