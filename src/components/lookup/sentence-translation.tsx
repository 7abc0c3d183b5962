import { FREE_SENTENCES_PER_DAY, MAX_SENTENCE_CHARS } from '@glosa/core/limits';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Announcement } from '@/components/ui/announcement';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Row } from '@/components/ui/row';
import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { SentenceOutcome } from '@/services/translations/sentences';

type SentenceTranslationProps = {
  outcome: SentenceOutcome | undefined;
  onRetry(): void;
  onUpgrade(): void;
};

export function SentenceTranslation({ outcome, onRetry, onUpgrade }: SentenceTranslationProps) {
  const { t } = useTranslation(['lookup', 'common']);
  const palette = usePalette();

  if (outcome && outcome.kind !== 'translated') {
    const action =
      outcome.kind === 'limit'
        ? { label: t('sentence.upgrade'), onPress: onUpgrade }
        : { label: t('common:retry'), onPress: onRetry };
    return (
      <Banner
        message={t(`sentence.${outcome.kind}`, { limit: FREE_SENTENCES_PER_DAY })}
        action={action}
      />
    );
  }
  return (
    <View style={styles.translation}>
      {outcome && <Announcement message={outcome.translated} />}
      {outcome ? (
        <AppText variant="lead" selectable>
          {outcome.translated}
        </AppText>
      ) : (
        <Row>
          <ActivityIndicator aria-hidden color={palette.accent} />
          <AppText variant="lead" color="textSecondary">
            {t('sentence.translating')}
          </AppText>
        </Row>
      )}
      {outcome?.truncated && (
        <AppText variant="small" color="textSecondary">
          {t('sentence.truncated', { limit: MAX_SENTENCE_CHARS })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ translation: { gap: Space.xs, marginTop: -Space.sm } });
