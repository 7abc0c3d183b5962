import { useAccount } from './use-services';
import { useStoreSelector } from './use-store';

/** True while a phone new to the account fetches its data, when "nothing yet" may be untrue. */
export function useFirstSync(): boolean {
  const { sync } = useAccount();
  return useStoreSelector(
    sync.status,
    ({ syncing, failed, lastSyncedAt }) => syncing && !failed && lastSyncedAt === null,
  );
}
