import { CHECK_ROUNDS, type CheckAnswer } from '@glosa/core/vocabulary/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useCardStyle } from '@/components/ui/card';
import { BackHeader } from '@/components/ui/headers';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Fill, Row } from '@/components/ui/row';
import { ScreenBody } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import type { VocabularyCheck } from '@/hooks/tutor/use-vocabulary-check';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { usePalette } from '@/hooks/use-palette';

/** Scaled with the system font size, so that large text gets a single column. */
const MIN_TILE_WIDTH = 130;

function WordTile({ text, claimed, onPress }: CheckAnswer & { onPress(): void }) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="checkbox"
      aria-label={text}
      aria-checked={claimed}
      accessibilityLanguage="es"
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.tile,
        { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) },
        claimed && { backgroundColor: palette.tint, borderColor: palette.accent },
      ]}>
      <AppText variant="spanish">{text}</AppText>
      <Icon
        name={claimed ? 'check-circle' : 'circle-outline'}
        size={20}
        color={claimed ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}

export function CheckRound({
  check: { round, words, toggle, advance, goBack },
}: {
  check: VocabularyCheck;
}) {
  const { t } = useTranslation('tutor', { keyPrefix: 'check' });
  useConfirmLeave(round > 1, t('leave', { returnObjects: true }));
  return (
    <>
      <BackHeader closes>
        <Fill>
          <ProgressBar percent={(100 * (round - 1)) / CHECK_ROUNDS} label={t('title')} />
        </Fill>
        <AppText aria-live="polite" variant="small" color="textSecondary" style={styles.count}>
          {t('round', { round, rounds: CHECK_ROUNDS })}
        </AppText>
        <IconButton
          icon="undo"
          label={t('previous')}
          disabled={round === 1}
          onPress={goBack}
          style={styles.previous}
        />
      </BackHeader>
      <ScreenBody key={round}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {t('question')}
          </AppText>
          <AppText color="textSecondary">{t('hint')}</AppText>
        </View>
        <Row wrap role="group" aria-label={t('question')} style={styles.grid}>
          {words.map((word) => (
            <WordTile key={word.text} {...word} onPress={() => toggle(word.text)} />
          ))}
        </Row>
      </ScreenBody>
      <Button
        label={t(round < CHECK_ROUNDS ? 'next' : 'finish')}
        onPress={advance}
        style={styles.advance}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: Space.sm, fontVariant: ['tabular-nums'] },
  previous: { marginRight: -Space.md },
  heading: { gap: Space.xs },
  grid: { flexGrow: 1, alignItems: 'stretch', alignContent: 'stretch' },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexGrow: 1,
    flexBasis: '40%',
    paddingLeft: Space.md,
    paddingRight: Space.sm,
  },
  advance: { marginHorizontal: Space.lg, marginVertical: Space.md },
});
