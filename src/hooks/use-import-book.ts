import { useTranslation } from 'react-i18next';

import { showFailure } from '@/services/failure';
import { showToast } from '@/stores/toast-store';

import { useGate } from './use-gate';
import { useServices } from './use-services';

/** Sends an upload, and again after the Paywall when the server asks for premium. */
export function useSendUpload(): (id: string) => Promise<void> {
  const { currentAccount } = useServices();
  const gate = useGate();
  return async (id) => {
    const { imports } = await currentAccount();
    if ((await imports.send(id)) === 'settled') return;
    if (await gate.requirePremium('import', { refused: true })) await imports.send(id);
  };
}

export function useImportBook(): () => void {
  const { t } = useTranslation('imports');
  const { device } = useServices();
  const gate = useGate();
  const send = useSendUpload();

  async function importBook(): Promise<void> {
    const account = await gate.requirePremium('import');
    if (!account) return;
    const document = await device.documents.pickEpub().catch(() => showToast(t('unreadable')));
    if (document) await send(account.imports.add(document));
  }

  return () => void importBook().catch(showFailure);
}
