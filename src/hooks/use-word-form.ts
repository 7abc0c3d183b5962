import { wordEditSchema, type SavedWord } from '@glosa/core/words';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '@/services/failure';
import { askToConfirm } from '@/stores/confirm-store';
import { showToast } from '@/stores/toast-store';

import { useConfirmLeave } from './use-confirm-leave';
import { useRootNavigation } from './use-root-navigation';
import { useAccount } from './use-services';

type Field = 'translation' | 'note';

/** Edits or deletes a saved word, and leaves the screen once that is stored. */
export function useWordForm(word: SavedWord) {
  const { t } = useTranslation('words');
  const navigation = useRootNavigation();
  const { words } = useAccount();
  // Only what was typed, so that an untouched field follows another phone's edit.
  const [typed, setTyped] = useState<Partial<Record<Field, string>>>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [done, setDone] = useState(false);

  const { lemma } = word;
  const stored = { translation: word.translation, note: word.note ?? '' };
  const shown = { ...stored, ...typed };
  const changed = shown.translation !== stored.translation || shown.note !== stored.note;
  const edit = wordEditSchema.safeParse({
    translation: typed.translation?.trim(),
    note: typed.note?.trim(),
  });
  const fail = (error: unknown) => setFailure(describeFailure(error));

  useConfirmLeave(changed && !done, t('edit.discard', { returnObjects: true }));
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  function field(name: Field) {
    const issue = edit.error?.issues.find(({ path }) => path[0] === name);
    return {
      label: t(`edit.${name}`),
      value: shown[name],
      onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
      error:
        issue &&
        (issue.code === 'too_big'
          ? t('edit.tooLong', { limit: issue.maximum })
          : t('edit.required')),
    };
  }

  async function save() {
    if (!edit.success) return;
    const outcome = await words.edit(lemma, edit.data).catch(fail);
    if (outcome === 'saved') setDone(true);
    else if (outcome) setFailure(t(`edit.${outcome}`));
  }

  async function remove() {
    if (!(await askToConfirm(t('edit.confirmDelete', { returnObjects: true, lemma })))) return;
    await words.remove(lemma).then(() => {
      setDone(true);
      showToast(t('edit.deleted', { lemma }));
    }, fail);
  }

  return { translation: field('translation'), note: field('note'), failure, save, remove };
}
