import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStorage } from '@/types/device';

export const phoneSecrets: SecretStorage = {
  get: getItemAsync,
  set: setItemAsync,
  remove: deleteItemAsync,
};
