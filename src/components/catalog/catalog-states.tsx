import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { ScreenBody } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { Space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';

/** Stands in for a catalog that the phone does not have yet. */
export function CatalogPending() {
  const { t } = useTranslation(['catalog', 'common']);
  const { catalog } = useAccount();
  const failure = useStore(catalog.failure);
  const [retrying, setRetrying] = useState(false);

  async function retry() {
    setRetrying(true);
    await catalog.refresh();
    setRetrying(false);
  }

  if (failure === null) return <LoadingState />;
  return (
    <ScreenBody>
      <EmptyState icon="cloud-off-outline" title={t('unavailable')} message={failure}>
        <Button label={t('common:retry')} busy={retrying} onPress={retry} />
      </EmptyState>
    </ScreenBody>
  );
}

export function BooksArriving() {
  const { t } = useTranslation('catalog');
  return (
    <Row role="status" style={styles.arriving}>
      <ActivityIndicator aria-hidden color={usePalette().accent} />
      <AppText variant="small" color="textSecondary">
        {t('filling')}
      </AppText>
    </Row>
  );
}

type NoBooksProps = { filtered: boolean; onClear(): void };

export function NoBooks({ filtered, onClear }: NoBooksProps) {
  const { t } = useTranslation('catalog');
  const reason = filtered ? 'noMatches' : 'noneOffered';
  return (
    <EmptyState
      icon="book-search-outline"
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}>
      {filtered && <Button variant="secondary" label={t('noMatches.clear')} onPress={onClear} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ arriving: { justifyContent: 'center', padding: Space.lg } });
