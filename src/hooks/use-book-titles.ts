import { useListing } from './use-catalog';
import { useFocusedStore } from './use-focused-store';
import { useAccount } from './use-services';

/** The title of every book that the reader can open, by its id. */
export function useBookTitles(): ReadonlyMap<string | null, string> {
  const items = useFocusedStore(useAccount().library.items);
  const listed = useListing()?.books ?? [];
  return new Map([...listed, ...items].map(({ id, title }) => [id, title]));
}
