import type { SavedWord } from '@glosa/core/words';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WordHeading } from '@/components/lookup/word-heading';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { BackHeader } from '@/components/ui/headers';
import { ScreenBody } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { Space } from '@/constants/theme';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useAccount } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { useWordForm } from '@/hooks/use-word-form';
import { formatDue } from '@/i18n/intervals';
import { formatWordClass } from '@/i18n/word-class';
import { headword } from '@/utils/headword';

import { ReadOnlyNotice } from './read-only-notice';
import { WordSource } from './word-source';

export function WordForm({ word }: { word: SavedWord }) {
  const { t } = useTranslation('words');
  const { words } = useAccount();
  const readOnly = useFocusedStore(words.readOnly).has(word.lemma);
  const waiting = useFocusedStore(words.waiting).has(word.lemma);
  const form = useWordForm(word);
  const today = useToday();
  const due = readOnly ? t('readOnly.badge') : formatDue(word, today);
  return (
    <>
      {/* Up here, the keyboard covers neither Save nor its failure. */}
      <BackHeader title={t('edit.title')}>
        {!readOnly && <Button compact label={t('edit.save')} onPress={form.save} />}
      </BackHeader>
      {form.failure !== null && (
        <View style={styles.failure}>
          <Banner tone="error" message={form.failure} />
        </View>
      )}
      <ScreenBody>
        <WordHeading spanish={headword(word)} detail={`${formatWordClass(word)} · ${due}`} />
        {readOnly && <ReadOnlyNotice subject={t('readOnly.this')} waiting={Number(waiting)} />}
        <TextField
          {...form.translation}
          readOnly={readOnly}
          autoCapitalize="none"
          enterKeyHint="done"
        />
        <TextField
          {...form.note}
          readOnly={readOnly}
          multiline
          placeholder={readOnly ? undefined : t('edit.noteHint')}
        />
        <WordSource word={word} />
        <Button
          variant="danger"
          icon="delete-outline"
          label={t('edit.delete')}
          onPress={form.remove}
        />
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: Space.lg, paddingBottom: Space.sm },
});
