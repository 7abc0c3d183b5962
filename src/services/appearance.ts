import type { KeyValueStorage } from '@/types/device';

export async function loadAppearance(_storage: KeyValueStorage) {
  return {};
}
