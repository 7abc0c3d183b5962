import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Fill, Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { LoadingState } from '@/components/ui/states';
import { useLoaded } from '@/hooks/use-loaded';
import { useAccount } from '@/hooks/use-services';
import { describeFailure } from '@/services/failure';

import { TenseTable } from './tense-table';
import { WordHeading } from './word-heading';

/** `met` is the form that stands in the book. */
type ConjugationSheetProps = { lemma: string; met: string; onClose(): void };

export function ConjugationSheet({ lemma, met, onClose }: ConjugationSheetProps) {
  const { t } = useTranslation(['lookup', 'common']);
  const { translations } = useAccount();
  const { value, reload } = useLoaded(lemma, () =>
    translations.conjugate(lemma).catch(describeFailure),
  );

  return (
    <Sheet label={t('card.conjugation')} onClose={onClose}>
      <Row>
        <IconButton icon="arrow-left" label={t('conjugation.back')} onPress={onClose} />
        <Fill>
          <WordHeading spanish={lemma} />
        </Fill>
      </Row>
      {value === undefined && <LoadingState />}
      {typeof value === 'string' && (
        <Banner
          tone="error"
          message={value}
          action={{ label: t('common:retry'), onPress: reload }}
        />
      )}
      {typeof value === 'object' && (
        <>
          <AppText variant="small" color="textSecondary">
            {t('conjugation.gerund')} <AppText variant="spanish">{value.gerund}</AppText>
            {' · '}
            {t('conjugation.participle')} <AppText variant="spanish">{value.participle}</AppText>
          </AppText>
          {value.tenses.map((tense) => (
            <TenseTable key={tense.name} tense={tense} met={met} />
          ))}
        </>
      )}
    </Sheet>
  );
}
