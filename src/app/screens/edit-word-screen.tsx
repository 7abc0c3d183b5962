import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { WordForm } from '@/components/words/word-form';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';
import type { ScreenProps } from '@/types/navigation';

export function EditWordScreen({ route }: ScreenProps<'EditWord'>) {
  const { t } = useTranslation('words');
  const current = useFocusedStore(useAccount().words.all).get(route.params.lemma);
  // A deletion, here or on another phone, must not snatch the form and what was typed in it.
  const [opened] = useState(current);
  const word = current ?? opened;
  return (
    <Screen>
      {word ? (
        <WordForm word={word} />
      ) : (
        <>
          <BackHeader />
          <EmptyState icon="bookmark-off-outline" title={t('edit.gone')} />
        </>
      )}
    </Screen>
  );
}
