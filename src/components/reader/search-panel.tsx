import type { BookOutline } from '@glosa/core/book';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Choice } from '@/components/ui/choice';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Fill, Row } from '@/components/ui/row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { Space } from '@/constants/theme';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';
import { useSearchResults } from '@/hooks/reader/use-search-results';
import { useBackButton } from '@/hooks/use-back-button';
import { useGate } from '@/hooks/use-gate';
import { useAccount } from '@/hooks/use-services';
import { useStore } from '@/hooks/use-store';
import type { BookSearch } from '@/services/search/book-search';

import { MatchList } from './match-list';

type SearchPanelProps = { search: BookSearch; outline: BookOutline; actions: ReaderActions };

/** Covers the whole Reader, which leaves the most space for results above the keyboard. */
export function SearchPanel({ search, outline, actions }: SearchPanelProps) {
  const { t } = useTranslation(['reader', 'common']);
  const gate = useGate();
  const input = useStore(search.query);
  const { mode } = useAccount();
  const { query, matches, filter, selectedIndex, indexedPercent, omission } =
    useSearchResults(search);
  useBackButton(actions.close);
  // `mode` is a dependency because signing in unlocks more chapters.
  useEffect(() => void search.indexBook(outline), [search, outline, mode]);

  const isIndexing = indexedPercent < 100;
  const hasQuery = query.trim() !== '';
  const emptyState = hasQuery ? 'noMatches' : 'intro';
  const omissionActions = {
    'needs-account': { label: t('search.signIn'), onPress: () => gate.requireAccount('read-on') },
    unavailable: { label: t('common:retry'), onPress: () => search.indexBook(outline) },
  };
  const omissionBanner = omission && (
    <Banner message={t(`search.omission.${omission}`)} action={omissionActions[omission]} />
  );

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={t('search.title')}
      onAccessibilityEscape={actions.close}
      style={StyleSheet.absoluteFill}>
      <Screen>
        <Row gap="xs" style={styles.inputRow}>
          <IconButton icon="arrow-left" label={t('search.close')} onPress={actions.close} />
          <Fill>
            <SearchField
              autoFocus={matches.length === 0}
              label={t('search.title')}
              value={input}
              onChangeText={search.setQuery}
            />
          </Fill>
        </Row>
        <View style={styles.summary}>
          {isIndexing && hasQuery && (
            <ProgressBar percent={indexedPercent} label={t('search.progress')} />
          )}
          {filter && (
            <Choice
              label={t('search.forms')}
              options={[
                { value: false, label: t('search.allForms', { total: filter.allCount }) },
                { value: true, label: t('search.exactForm', { total: filter.exactCount }) },
              ]}
              value={filter.exactOnly}
              onChange={search.setExactOnly}
            />
          )}
          {!filter && matches.length > 0 && (
            <AppText aria-live="polite" variant="small" color="textSecondary">
              {t('search.matchCount', { count: matches.length })}
            </AppText>
          )}
        </View>
        {matches.length > 0 && (
          <MatchList
            key={`${query} ${filter?.exactOnly ?? false}`}
            outline={outline}
            matches={matches}
            initialIndex={selectedIndex}
            footer={omissionBanner}
            onChoose={actions.showMatch}
          />
        )}
        {matches.length === 0 && !(hasQuery && isIndexing) && (
          <ScreenBody>
            {hasQuery && omissionBanner}
            <EmptyState
              icon="magnify"
              title={t(`search.${emptyState}.title`)}
              message={t(`search.${emptyState}.message`)}
            />
          </ScreenBody>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  inputRow: { paddingVertical: Space.sm, paddingLeft: Space.xs, paddingRight: Space.lg },
  summary: { gap: Space.sm, paddingHorizontal: Space.lg, paddingBottom: Space.md },
});
