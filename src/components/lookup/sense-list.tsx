import type { Sense } from '@glosa/core/translation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { getDistinctSenses } from '@/utils/distinct-senses';

import { LinkRow } from './link-row';

/** More would push Save off the screen. */
const SENSES_AT_FIRST = 3;

const isFromWiktionary = (sense: Sense) => sense.id.startsWith('w');

type SenseListProps = { senses: Sense[]; chosen: Sense; onChoose(sense: Sense): void };

/** The chosen sense is the one that gets saved. It starts as the one that fits the sentence. */
export function SenseList({ senses, chosen, onChoose }: SenseListProps) {
  const { t } = useTranslation('lookup');
  const [expanded, setExpanded] = useState(false);
  const [initialId] = useState(chosen.id);
  const distinctSenses = getDistinctSenses(senses, initialId);
  const listed = expanded ? distinctSenses : distinctSenses.slice(0, SENSES_AT_FIRST);
  return (
    <>
      <View role="radiogroup" aria-label={t('card.senses')} style={styles.list}>
        {listed.map((sense, index) => {
          const isChosen = sense.id === chosen.id;
          return (
            <Touchable
              key={sense.id}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(sense)}
              style={styles.sense}>
              <AppText variant={isChosen ? 'strong' : 'body'} style={styles.meaning}>
                {index + 1}. {sense.meaning}
                {isFromWiktionary(sense) && <AppText color="textSecondary"> *</AppText>}
              </AppText>
              {distinctSenses.length > 1 && (
                <Icon
                  name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isChosen ? 'accent' : 'textSecondary'}
                  size={20}
                />
              )}
            </Touchable>
          );
        })}
      </View>
      {listed.some(isFromWiktionary) && (
        <AppText variant="caption" color="textSecondary">
          {t('card.credit')}
        </AppText>
      )}
      {listed.length < distinctSenses.length && (
        <LinkRow
          label={t('card.moreSenses')}
          icon="chevron-down"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -Space.sm },
  sense: { flexDirection: 'row', alignItems: 'center', gap: Space.sm, paddingRight: 2 },
  meaning: { flex: 1, paddingVertical: Space.xs },
});
