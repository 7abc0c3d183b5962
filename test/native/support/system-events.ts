import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

/** Calls the current listeners of a module whose `addEventListener` the preset has mocked. */
function emitEvent({ addEventListener: { mock } }, eventName, payload) {
  const isSubscribed = (index) => mock.results[index].value.remove.mock.calls.length === 0;
  const subscriptions = mock.calls.filter(
    ([name], index) => name === eventName && isSubscribed(index),
  );
  return act(async () => subscriptions.forEach(([, listener]) => listener(payload)));
}

export const setAppState = (state) => emitEvent(AppState, 'change', state);

export const openDeepLink = (url) => emitEvent(Linking, 'url', { url });

export const pressHardwareBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
