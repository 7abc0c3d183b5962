import { useAccount } from './use-services';
import { useStore } from './use-store';

/** The imports that cannot be read yet: uploads, and items that are processing or have failed. */
export function usePendingImports() {
  const { imports, library } = useAccount();
  const items = useStore(library.items);
  const uploads = useStore(imports.uploads);
  return {
    // A sync can bring an item before its upload's own answer does.
    uploads: uploads.filter(({ id }) => !items.some((item) => item.id === id)),
    items: items.filter((item) => item.status !== 'ready'),
  };
}

/** Excludes refused uploads, which never become books. */
export function usePendingImportCount(): number {
  const { uploads, items } = usePendingImports();
  return uploads.filter(({ status }) => status !== 'refused').length + items.length;
}
