import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/reader/bubble';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Radius, Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const FIRST_SHOWN = 'lugar';
const BUBBLE_ROOM = 200;

/** The opening of Don Quijote, to try a tap on before there is any book or network. */
export function SampleLine() {
  const { t } = useTranslation('welcome');
  const palette = usePalette();
  const [tapped, setTapped] = useState(FIRST_SHOWN);
  return (
    <Card role="group" aria-label={t('sample.label')} style={styles.card}>
      {t('sample.words', { returnObjects: true }).map(({ spanish, english }) => (
        <Pressable
          key={spanish}
          role="button"
          aria-label={t('sample.gloss', { spanish, english })}
          onPress={() => setTapped(spanish)}
          style={[styles.target, spanish === tapped && styles.inFront]}>
          {spanish === tapped && (
            <View style={styles.bubble}>
              <Bubble text={english} />
            </View>
          )}
          <AppText
            variant="spanish"
            maxFontSizeMultiplier={1.3}
            style={[styles.word, spanish === tapped && { backgroundColor: palette.highlight }]}>
            {spanish}
          </AppText>
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: Space.xs,
    paddingTop: 50,
    paddingBottom: Space.md,
  },
  target: { alignItems: 'center', paddingVertical: Space.sm },
  inFront: { zIndex: 1 },
  word: { fontSize: 20, lineHeight: 30, paddingHorizontal: 2, borderRadius: Radius.small },
  bubble: {
    position: 'absolute',
    bottom: '100%',
    width: BUBBLE_ROOM,
    marginBottom: -Space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
