import { expressionAt, type WordInSentence } from '@glosa/core/book';
import { useTranslation } from 'react-i18next';

import { termOf, wordAlone } from '@/services/translations/term';

import { LinkRow } from './link-row';

type ExpressionLinkProps = { word: WordInSentence; alone: boolean; onPress(): void };

/** Leads from an expression to the single word that was tapped, and back. */
export function ExpressionLink({ word, alone, onPress }: ExpressionLinkProps) {
  const { t } = useTranslation('lookup');
  const expression = expressionAt(word);
  if (!expression) return null;
  return (
    <LinkRow
      label={t(alone ? 'card.wholeExpression' : 'card.wordAlone')}
      spanish={alone ? expression.lemma : termOf(wordAlone(word)).key}
      onPress={onPress}
    />
  );
}
