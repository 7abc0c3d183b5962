import { isTrustworthy } from '@glosa/core/vocabulary/check';
import type { CheckTally } from '@glosa/core/vocabulary/evidence';
import { sortByFit } from '@glosa/core/vocabulary/fit';
import { useTranslation } from 'react-i18next';

import { CatalogRow } from '@/components/catalog/catalog-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { BackHeader } from '@/components/ui/headers';
import { ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useVocabulary } from '@/hooks/tutor/use-vocabulary';
import { useListing } from '@/hooks/use-catalog';
import { useRootNavigation } from '@/hooks/use-root-navigation';

const BOOKS_SUGGESTED = 3;

function BestFits() {
  const { t } = useTranslation('tutor');
  const navigation = useRootNavigation();
  const vocabulary = useVocabulary();
  const books = useListing()?.books ?? [];
  if (!vocabulary || books.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('check.bestFits')}
      </AppText>
      {sortByFit(books, vocabulary)
        .slice(0, BOOKS_SUGGESTED)
        .map((book) => (
          <CatalogRow
            key={book.id}
            book={book}
            onPress={() => navigation.popTo('BookDetail', { bookId: book.id })}
          />
        ))}
    </>
  );
}

export function CheckResult({ result, onRestart }: { result: CheckTally; onRestart(): void }) {
  const { t } = useTranslation(['tutor', 'common']);
  const navigation = useRootNavigation();
  const invented = { claimed: result.inventedClaimed, asked: result.inventedAsked };
  return (
    <>
      <BackHeader closes title={t('check.title')} />
      {isTrustworthy(result) ? (
        <ScreenBody>
          <EmptyState
            icon="target"
            title={t('check.done.title')}
            message={t('check.done.message')}
          />
          <BestFits />
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        </ScreenBody>
      ) : (
        <ScreenBody>
          <EmptyState
            icon="help"
            title={t('check.unclear.title')}
            message={t('check.unclear.message', invented)}>
            <Button label={t('common:retry')} onPress={onRestart} />
          </EmptyState>
        </ScreenBody>
      )}
    </>
  );
}
