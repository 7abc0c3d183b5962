import { ApiError, isOffline } from '@/api/client';
import { i18n } from '@/i18n';
import { showToast } from '@/stores/toast-store';

/** What to tell the reader when an action fails. Any fault but the API's is one of storage. */
export function describeFailure(error: unknown): string {
  if (isOffline(error)) return i18n.t('failure.offline');
  return error instanceof ApiError ? error.message : i18n.t('failure.storage');
}

export function showFailure(error: unknown): void {
  showToast(describeFailure(error));
}
