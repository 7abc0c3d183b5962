import { useEffect, useState } from 'react';

import { useAccount, useServices } from './use-services';
import { useStore } from './use-store';

/** An import's cover as a data URI. One that could not be fetched is tried again once online. */
export function useOwnCover(bookId: string, path: string): string | null {
  const { books } = useAccount();
  const online = useStore(useServices().online);
  const [cover, setCover] = useState<{ bookId: string; uri: string }>();
  useEffect(() => {
    let wanted = true;
    void books.covers.load(bookId, path).then((uri) => wanted && uri && setCover({ bookId, uri }));
    return () => {
      wanted = false;
    };
  }, [books, bookId, path, online]);
  return cover?.bookId === bookId ? cover.uri : null;
}
