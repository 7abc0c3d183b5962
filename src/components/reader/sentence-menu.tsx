import type { Sentence } from '@glosa/core/book';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { ReaderActions } from '@/hooks/reader/use-reader-actions';

export const IN_SPANISH = { accessibilityLanguage: 'es', lang: 'es' };

type SentenceMenuProps = { sentence: Sentence; actions: ReaderActions };

/** Does for a screen reader or a keyboard what holding and tapping do for a finger. */
export function SentenceMenu({ sentence, actions }: SentenceMenuProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'spoken' });
  return (
    <Sheet label={t('menu')} onClose={actions.close}>
      <Button label={t('translate')} onPress={() => actions.translate({ sentence, token: 0 })} />
      <AppText role="heading" variant="small" color="textSecondary">
        {t('lookUp')}
      </AppText>
      <Row wrap>
        {sentence.tokens.map(({ surface }, token) => (
          <Button
            key={token}
            compact
            variant="secondary"
            label={surface}
            onPress={() => actions.open({ name: 'word-card', word: { sentence, token } })}
            {...IN_SPANISH}
          />
        ))}
      </Row>
    </Sheet>
  );
}
