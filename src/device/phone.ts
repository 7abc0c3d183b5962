import { countrySchema } from '@glosa/core/catalog';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from '@/types/device';

import { phoneDocuments } from './documents';
import { phoneFiles } from './files';
import { onNetworkChange } from './network';
import { phoneNotifications } from './notifications';
import { phoneSecrets } from './secrets';
import { phoneSharing } from './sharing';
import { phoneSignInBrowser } from './sign-in-browser';
import { phoneSpeech } from './speech';

/** The phone's own services. An entry point adds those that depend on the build. */
export const phone: Omit<Device, 'apiUrl' | 'billing' | 'reportError'> = {
  clock: Date,
  storage: AsyncStorage,
  secrets: phoneSecrets,
  files: phoneFiles,
  signInBrowser: phoneSignInBrowser,
  documents: phoneDocuments,
  notifications: phoneNotifications,
  speech: phoneSpeech,
  sharing: phoneSharing,
  randomUuid: randomUUID,
  // A region can also be wider than a country, as "419" is for Latin America.
  region: () => countrySchema.safeParse(getLocales()[0].regionCode).data ?? null,
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  onNetworkChange,
  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
