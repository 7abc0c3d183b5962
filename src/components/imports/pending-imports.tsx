import { SwipeToRemove } from '@/components/library/swipe-to-remove';
import { usePendingImports } from '@/hooks/use-pending-imports';

import { UnreadyBookRow } from './unready-book-row';
import { UploadRow } from './upload-row';

export function PendingImports() {
  const { uploads, items } = usePendingImports();
  return (
    <>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {items.map((item) => (
        <SwipeToRemove key={item.id} item={item}>
          <UnreadyBookRow item={item} />
        </SwipeToRemove>
      ))}
    </>
  );
}
