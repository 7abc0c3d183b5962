import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import { uploadMultipart } from './networking';

export const keychain = new Map();

/** `status` is the system's setting. `promptResult` is what the user answers when asked. */
export const notificationPermission = { status: 'undetermined', promptResult: 'granted' };

function getNotificationPermission() {
  const { status } = notificationPermission;
  return { status, granted: status === 'granted', canAskAgain: status === 'undetermined' };
}

/**
 * Native Expo modules, by name, for which jest-expo's mocks return nothing. Each library's
 * JavaScript layer runs unmocked on top of them.
 */
export const nativeModules = {
  ExpoCrypto: {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: jest.fn(async () => {}) },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
  ExpoSpeech: {
    getVoices: async () => [{ identifier: 'spanish-voice', language: 'es-ES' }],
    maxSpeechInputLength: 4000,
    speak: jest.fn(),
    stop: jest.fn(),
  },
  ExpoNetwork: {},
  ExpoWebBrowser: { openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => getNotificationPermission(),
    async requestPermissionsAsync() {
      notificationPermission.status = notificationPermission.promptResult;
      return getNotificationPermission();
    },
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
  },
};

/** Sentry's native SDK, which is not an Expo module. */
export const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking() {},
  fetchNativeRelease: async () => ({ id: 'app.glosa.reader', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({ contexts: { device: { model: 'Test model' } } }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
};

export function installNativeModules() {
  const { EventEmitter } = globalThis.expo;
  for (const [name, members] of Object.entries(nativeModules)) {
    nativeModules[name] = Object.assign(new EventEmitter(), members);
  }
  // jest-expo provides the ExpoGo module, which makes libraries take their Expo Go code paths.
  const overrides = { ...nativeModules, ExpoGo: null };

  const expoModulesCore = jest.requireMock('expo-modules-core');
  const findPresetModule = expoModulesCore.requireOptionalNativeModule;
  function findModule(name) {
    const module = name in overrides ? overrides[name] : findPresetModule(name);
    // The preset's in-memory file system is complete except for uploads.
    if (name === 'FileSystem') module.FileSystemUploadTask.prototype.start = uploadMultipart;
    return module;
  }
  expoModulesCore.requireNativeModule = findModule;
  expoModulesCore.requireOptionalNativeModule = findModule;

  jest.requireActual('react-native').NativeModules.RNSentry = nativeSentry;
}
