import { importFailureSchema } from '@glosa/core/imports';
import type { LibraryItem } from '@glosa/core/library';

import { i18n } from '@/i18n';
import type { Notice } from '@/types/notifications';

const t = i18n.getFixedT(null, 'imports');

export function describeImportFailure(reason: string | null): string {
  return t(`failure.${importFailureSchema.catch('invalid').parse(reason)}`);
}

/** The notification for an import that is ready or has failed. */
export function noticeOfImport({ title, status, notice, failureReason }: LibraryItem): Notice {
  if (status === 'failed') {
    return {
      title: t('notification.failed', { title }),
      body: describeImportFailure(failureReason),
    };
  }
  const body = t('notification.readyBody', { title });
  return {
    title: t('notification.ready'),
    body: notice ? `${body} ${t(`notice.${notice}`)}` : body,
  };
}
