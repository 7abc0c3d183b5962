import { FREE_SAVED_WORDS } from '@glosa/core/limits';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { usePremium } from '@/hooks/use-premium';
import { useSaveWord, type ChosenWord } from '@/hooks/use-save-word';
import { useAccount } from '@/hooks/use-services';
import { useStore, useStoreSelector } from '@/hooks/use-store';

export function SaveWord(chosen: ChosenWord) {
  const { t } = useTranslation('lookup');
  const { words, mode } = useAccount();
  const { saved, isSavedFromHere, save, unsave } = useSaveWord(chosen);
  const isPremium = usePremium();
  const loaded = useStore(words.loaded);
  const count = useStoreSelector(words.all, (all) => all.size);
  const hasOtherMeaning = !saved?.translationEdited && saved?.translation !== chosen.sense.meaning;

  return (
    <>
      {saved && (!isSavedFromHere || hasOtherMeaning) && (
        <Button
          variant="secondary"
          icon="bookmark-check-outline"
          label={t(isSavedFromHere ? 'save.updateMeaning' : 'save.updateContext')}
          onPress={save}
        />
      )}
      <Button
        variant={saved ? 'secondary' : 'primary'}
        icon={saved ? 'bookmark' : 'bookmark-plus-outline'}
        label={t(saved ? 'save.unsave' : 'save.save')}
        onPress={saved ? unsave : save}
      />
      {mode === 'signed-in' && loaded && !isPremium && (
        <AppText variant="small" color="textSecondary" centered aria-live="polite">
          {t('save.count', { saved: count, limit: FREE_SAVED_WORDS })}
        </AppText>
      )}
    </>
  );
}
