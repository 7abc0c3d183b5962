import type { LibraryItem } from '@glosa/core/library';
import { useTranslation } from 'react-i18next';

import { showFailure } from '@/services/failure';
import { showToast } from '@/stores/toast-store';

import { useAccount } from './use-services';

/** Removes a book from the library, and offers to undo that. */
export function useRemoveBook({ id, title }: LibraryItem): () => void {
  const { t } = useTranslation(['library', 'common']);
  const { library } = useAccount();
  const undo = { label: t('common:undo'), onPress: () => library.restore(id).catch(showFailure) };
  return () =>
    void library.remove(id).then(() => showToast(t('removed', { title }), undo), showFailure);
}
