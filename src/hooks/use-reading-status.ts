import { useFocusedStore } from './use-focused-store';
import { useAccount } from './use-services';

type ReadingStatus = 'notAdded' | 'inLibrary' | 'finished';

export function useReadingStatus(bookId: string): ReadingStatus {
  const { library, positions } = useAccount();
  const isInLibrary = useFocusedStore(library.items).some(({ id }) => id === bookId);
  const position = useFocusedStore(positions.all).get(bookId);
  if (!isInLibrary) return 'notAdded';
  return position?.percent === 100 ? 'finished' : 'inLibrary';
}
