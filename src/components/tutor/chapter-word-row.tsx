import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { termOf } from '@/services/translations/term';
import type { ChapterWord } from '@/services/tutor/chapter-words';
import { headword } from '@/utils/headword';

import { KnownToggle, SaveToggle } from './word-toggles';

type ChapterWordRowProps = {
  bookId: string;
  entry: ChapterWord;
  /** The word lies ahead, so the reader may already know it. */
  unread: boolean;
};

export function ChapterWordRow({
  bookId,
  entry: { word, gloss, count },
  unread,
}: ChapterWordRowProps) {
  const { t } = useTranslation('tutor', { keyPrefix: 'chapterWords' });
  const palette = usePalette();
  const { lemma, band } = termOf(word).analysis;
  const found = gloss.kind === 'found' ? gloss : null;
  return (
    <Row wrap role="listitem" style={[styles.row, { borderColor: palette.border }]}>
      <View accessible style={styles.word}>
        <AppText variant="spanishHeading" accessibilityLanguage="es">
          {found ? headword(found.reading) : lemma}
        </AppText>
        <AppText variant="small" color={found ? 'accent' : 'textSecondary'}>
          {found ? found.sense.meaning : t('noMeaning')}
          {count > 1 && (
            <AppText variant="small" color="textSecondary">
              {t('times', { times: count })}
            </AppText>
          )}
        </AppText>
      </View>
      <Row>
        {unread && band !== null && <KnownToggle lemma={lemma} band={band} />}
        {found && (
          <SaveToggle bookId={bookId} word={word} reading={found.reading} sense={found.sense} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: Space.sm, borderTopWidth: 1 },
  word: { flexGrow: 1, flexBasis: 140 },
});
