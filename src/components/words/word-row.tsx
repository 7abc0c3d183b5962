import { dueBy } from '@glosa/core/scheduling';
import type { SavedWord } from '@glosa/core/words';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { useCardStyle } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { formatDue } from '@/i18n/intervals';

import { ContextSentence } from './context-sentence';

const CONTEXT_REACH = 55;

type WordRowProps = { word: SavedWord; readOnly: boolean; today: number };

export function WordRow({ word, readOnly, today }: WordRowProps) {
  const { t } = useTranslation('words');
  const navigation = useRootNavigation();
  const due = dueBy(today)(word);
  return (
    <Touchable
      style={[useCardStyle(), styles.row]}
      onPress={() => navigation.navigate('EditWord', { lemma: word.lemma })}>
      <Row wrap style={styles.top}>
        <AppText variant="spanishHeading" style={styles.lemma}>
          {word.lemma}
        </AppText>
        <View>
          {readOnly ? (
            <Badge tone="notice" icon="lock-outline" label={t('readOnly.badge')} />
          ) : (
            <AppText
              variant={due ? 'smallStrong' : 'small'}
              color={due ? 'warning' : 'textSecondary'}>
              {formatDue(word, today)}
            </AppText>
          )}
        </View>
      </Row>
      <AppText color={word.translation ? 'accent' : 'textSecondary'} numberOfLines={2}>
        {word.translation || t('noTranslation')}
      </AppText>
      <ContextSentence
        word={word}
        reach={CONTEXT_REACH}
        color="textSecondary"
        style={styles.context}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Space.lg, paddingVertical: Space.md },
  top: { justifyContent: 'space-between', rowGap: 0 },
  lemma: { flexShrink: 1 },
  context: { fontSize: 15, lineHeight: 22, marginTop: Space.xs },
});
