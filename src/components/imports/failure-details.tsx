import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';

type FailureDetailsProps = { title: string; message: string; onDelete(): void; onRetry?(): void };

export function FailureDetails({ title, message, onDelete, onRetry }: FailureDetailsProps) {
  const { t } = useTranslation(['imports', 'common']);
  return (
    <>
      <AppText role="alert" variant="small" color="danger">
        {message}
      </AppText>
      <Row wrap>
        {onRetry && (
          <Button
            compact
            variant="secondary"
            label={t('common:retry')}
            aria-label={t('retryUpload', { title })}
            onPress={onRetry}
          />
        )}
        <Button
          compact
          variant="danger"
          label={t('common:delete')}
          aria-label={t('deleteBook', { title })}
          onPress={onDelete}
        />
      </Row>
    </>
  );
}
