import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useSaveWord, type ChosenWord } from '@/hooks/use-save-word';
import type { LineWord } from '@/hooks/use-word-line';

type SaveButtonProps = { hint: string; done?: boolean; onPress?(): void };

function SaveButton({ hint, done, onPress }: SaveButtonProps) {
  const { t } = useTranslation('lookup');
  return (
    <>
      <AppText variant="small" color={done ? 'success' : 'textSecondary'} aria-live="polite">
        {hint}
      </AppText>
      <Button
        variant="secondary"
        label={t('sentence.save')}
        disabled={done || !onPress}
        onPress={onPress}
      />
    </>
  );
}

function SaveChosen(chosen: ChosenWord) {
  const { t } = useTranslation('lookup');
  const { isSavedFromHere, save } = useSaveWord(chosen);
  const hint = t(isSavedFromHere ? 'sentence.saved' : 'sentence.willSave', {
    lemma: chosen.reading.lemma,
  });
  return <SaveButton hint={hint} done={isSavedFromHere} onPress={save} />;
}

type SaveContextProps = { bookId: string; picked: LineWord };

/** Saves the picked word, with this sentence as its context. */
export function SaveContext({ bookId, picked: { word, surface, gloss } }: SaveContextProps) {
  const { t } = useTranslation('lookup');
  if (gloss?.kind !== 'found') {
    const refusalKey =
      gloss?.kind === 'offline' ? 'sentence.cannotSaveOffline' : 'sentence.cannotSave';
    return <SaveButton hint={t(gloss ? refusalKey : 'sentence.willSave', { lemma: surface })} />;
  }
  return <SaveChosen bookId={bookId} word={word} reading={gloss.reading} sense={gloss.sense} />;
}
