import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/books/book-row';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Fill, Row } from '@/components/ui/row';
import { useSendUpload } from '@/hooks/use-import-book';
import { useAccount } from '@/hooks/use-services';
import { showFailure } from '@/services/failure';
import type { Upload } from '@/services/imports/uploads';

import { FailureDetails } from './failure-details';

type UploadRowProps = { upload: Upload };

export function UploadRow({ upload }: UploadRowProps) {
  const { t } = useTranslation('imports');
  const { imports } = useAccount();
  const send = useSendUpload();
  const { id, title } = upload;
  const book = { id, title, author: null };
  const discard = () => imports.discard(id);

  if (upload.status === 'uploading') {
    const { percent } = upload;
    return (
      <Row>
        <Fill>
          <BookRow book={book}>
            <ProgressBar percent={percent} label={t('uploadProgress', { title })} />
            <AppText variant="small" color="textSecondary">
              {t('uploading', { percent })}
            </AppText>
          </BookRow>
        </Fill>
        <IconButton
          outlined
          icon="close"
          label={t('cancelUpload', { title })}
          style={styles.cancel}
          onPress={discard}
        />
      </Row>
    );
  }

  const { message } = upload;
  if (upload.status === 'refused') {
    return (
      <Banner tone="error" message={message} action={{ label: t('dismiss'), onPress: discard }} />
    );
  }
  return (
    <BookRow book={book}>
      <FailureDetails
        title={title}
        message={message}
        onDelete={discard}
        onRetry={() => void send(id).catch(showFailure)}
      />
    </BookRow>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'stretch' } });
