import { Platform } from 'react-native';

import { phone } from '@/device/phone';
import type { Device } from '@/types/device';

import { API_URL } from './addresses';
import { browserDocuments } from './browser/documents';
import { browserNotifications } from './browser/notifications';
import { browserSharing } from './browser/sharing';
import { browserFiles, browserSecrets, browserStorage } from './browser/storage';
import { withDevStore } from './dev-store';

const browser: Partial<Device> = {
  storage: browserStorage,
  secrets: browserSecrets,
  files: browserFiles,
  documents: browserDocuments,
  notifications: browserNotifications,
  sharing: browserSharing,
};

export const devDevice: Device = withDevStore({
  ...phone,
  ...(Platform.OS === 'web' && browser),
  apiUrl: API_URL,
  billing: null,
  reportError: console.error,
});
