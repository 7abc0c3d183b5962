import type { LibraryItem } from '@glosa/core/library';
import type { Fit, TextProfile } from '@glosa/core/vocabulary/fit';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { ColorName } from '@/constants/theme';
import { useFit } from '@/hooks/tutor/use-vocabulary';

import { CheckInvitation } from './check-invitation';

const VERDICT_COLORS: Record<Fit['verdict'], ColorName> = {
  easy: 'success',
  good: 'success',
  stretch: 'textSecondary',
  hard: 'textSecondary',
};

type FitProps = { book: TextProfile };

/** For a book's row. It says nothing until the reader's vocabulary is known. */
export function FitLine({ book }: FitProps) {
  const { t } = useTranslation('tutor');
  const fit = useFit(book);
  if (!fit) return null;
  return (
    <AppText variant="small" color={VERDICT_COLORS[fit.verdict]}>
      {t('fit.known', { percent: fit.percent })}
    </AppText>
  );
}

/** An import is not in the Catalog, so the Library shows its figure. */
export function ImportFit({ item }: { item: LibraryItem }) {
  return item.source === 'import' && item.notice !== 'not-spanish' && <FitLine book={item} />;
}

export function FitCard({ book }: FitProps) {
  const { t } = useTranslation('tutor');
  const fit = useFit(book);
  if (!fit) return <CheckInvitation />;
  return (
    <Card>
      <AppText variant="strong">{t('fit.known', { percent: fit.percent })}</AppText>
      <ProgressBar percent={fit.percent} label={t('fit.bar')} />
      <AppText variant="small" color={VERDICT_COLORS[fit.verdict]}>
        {t(`fit.verdicts.${fit.verdict}`, { every: Math.round(100 / (100 - fit.percent)) })}
      </AppText>
      {book.level === 'C1' && (
        <AppText variant="small" color="textSecondary">
          {t('fit.advancedLevel')}
        </AppText>
      )}
    </Card>
  );
}
