import type { SavedWord } from '@glosa/core/words';
import { useTranslation } from 'react-i18next';

import { Figures } from '@/components/books/figures';
import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import type { Answer } from '@/hooks/use-review-round';

type ReviewSummaryProps = {
  answers: Answer[];
  practice: boolean;
  onDrill(words: SavedWord[]): void;
  onDone(): void;
};

export function ReviewSummary({ answers, practice, onDrill, onDone }: ReviewSummaryProps) {
  const { t } = useTranslation(['review', 'common']);
  const missed = answers.filter(({ grade }) => grade === 'again').map(({ word }) => word);
  const percent = Math.round(100 * (1 - missed.length / answers.length));
  const kind = practice ? 'practice' : 'review';
  return (
    <ScreenBody>
      <EmptyState
        icon="check-bold"
        title={t(`summary.${kind}.title`)}
        message={t(`summary.${kind}.message`)}>
        <Figures
          figures={[
            { label: t('summary.words', { count: answers.length }), value: String(answers.length) },
            { label: t('summary.accuracy'), value: t('summary.percent', { percent }) },
          ]}
        />
        <Button label={t('common:done')} onPress={onDone} />
        {missed.length > 0 && (
          <Button
            variant="secondary"
            label={t('summary.drill', { count: missed.length })}
            onPress={() => onDrill(missed)}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
