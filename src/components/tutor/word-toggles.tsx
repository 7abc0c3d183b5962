import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSaveWord, type ChosenWord } from '@/hooks/use-save-word';
import { useAccount } from '@/hooks/use-services';
import { useStoreSelector } from '@/hooks/use-store';
import { showFailure } from '@/services/failure';
import { knownRecords } from '@/services/tutor/records';

type ToggleProps = { icon: IconName; label: string; lemma: string; on: boolean; onPress(): void };

function Toggle({ icon, label, lemma, on, onPress }: ToggleProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${label}: ${lemma}`}
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.toggle,
        on && { backgroundColor: palette.tint, borderColor: palette.accent },
      ]}>
      <Icon name={icon} size={20} color="accent" />
      <AppText variant="caption" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

export function SaveToggle(chosen: ChosenWord) {
  const { t } = useTranslation('tutor', { keyPrefix: 'chapterWords' });
  const { saved, save, unsave } = useSaveWord(chosen);
  return (
    <Toggle
      icon={saved ? 'bookmark-check' : 'bookmark-plus-outline'}
      label={t(saved ? 'saved' : 'save')}
      lemma={chosen.reading.lemma}
      on={saved !== undefined}
      onPress={saved ? unsave : save}
    />
  );
}

export function KnownToggle({ lemma, band }: { lemma: string; band: number }) {
  const { t } = useTranslation('tutor', { keyPrefix: 'chapterWords' });
  const { facts, tutor } = useAccount();
  const known = useStoreSelector(facts.all, (all) => knownRecords.has(all, lemma));
  const toggle = () => (known ? tutor.unmarkKnown(lemma) : tutor.markKnown(lemma, band));
  return (
    <Toggle
      icon={known ? 'check-circle' : 'check'}
      label={t(known ? 'known' : 'know')}
      lemma={lemma}
      on={known}
      onPress={() => toggle().catch(showFailure)}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { minWidth: 56, alignItems: 'center', justifyContent: 'center', padding: Space.xs },
});
