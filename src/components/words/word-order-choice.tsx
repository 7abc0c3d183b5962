import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Choice } from '@/components/ui/choice';
import { Fill, Row } from '@/components/ui/row';
import { WORD_ORDERS, type WordOrder } from '@/utils/word-lists';

type WordOrderChoiceProps = { value: WordOrder; onChange(order: WordOrder): void };

export function WordOrderChoice(choice: WordOrderChoiceProps) {
  const { t } = useTranslation('words');
  const options = WORD_ORDERS.map((value) => ({ value, label: t(`orders.${value}`) }));
  return (
    <Row gap="md">
      <AppText variant="small" color="textSecondary">
        {t('sort')}
      </AppText>
      <Fill>
        <Choice stretch label={t('sort')} options={options} {...choice} />
      </Fill>
    </Row>
  );
}
