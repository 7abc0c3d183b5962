import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { COLUMN_WIDTH, Radius, Space, TOUCH_TARGET } from '@/constants/theme';
import { useAppearance } from '@/hooks/reader/use-appearance';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useBackButton } from '@/hooks/use-back-button';
import { usePalette } from '@/hooks/use-palette';
import { useStore } from '@/hooks/use-store';
import type { Narrator } from '@/services/listen/narrator';

import { BAR_TEXT_PROPS, FOOTER_HEIGHT } from './dimensions';

type ListenPanelProps = { narrator: Narrator; actions: ReaderActions };

/** Replaces the footer during narration. Its background extends under the home bar. */
export function ListenPanel({ narrator, actions }: ListenPanelProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'listen' });
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const rate = useAppearance().settings.speechRate;
  const isSpeaking = useStore(narrator.speaking);
  useBackButton(actions.stopListening);

  return (
    <View
      role="toolbar"
      aria-label={t('title')}
      style={[
        styles.panel,
        { backgroundColor: palette.card, borderColor: palette.border },
        { height: FOOTER_HEIGHT + bottom, paddingBottom: bottom, marginBottom: -bottom },
      ]}>
      <Touchable
        aria-label={t('changeSpeed', { rate })}
        onPress={() => actions.open({ name: 'speed' })}
        style={styles.outerControl}>
        <AppText variant="smallStrong" color="accent" {...BAR_TEXT_PROPS}>
          {t('rate', { rate })}
        </AppText>
      </Touchable>
      <Row gap="lg">
        <IconButton
          icon="skip-previous"
          label={t('previous')}
          onPress={() => void narrator.skipSentence(-1)}
        />
        <IconButton
          icon={isSpeaking ? 'pause' : 'play'}
          color="onAccent"
          label={t(isSpeaking ? 'pause' : 'play')}
          onPress={isSpeaking ? narrator.pause : actions.listen}
          style={[styles.playButton, { backgroundColor: palette.accent }]}
        />
        <IconButton
          icon="skip-next"
          label={t('next')}
          onPress={() => void narrator.skipSentence(1)}
        />
      </Row>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('stop')}
        onPress={actions.stopListening}
        style={styles.outerControl}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: Space.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
  },
  outerControl: { width: 60, alignItems: 'center', justifyContent: 'center' },
  playButton: { borderRadius: TOUCH_TARGET / 2 },
});
