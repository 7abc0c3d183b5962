import { afterEach, expect, jest } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import getReleaseConfig from '../../../app.config';
import { expo } from '../../../app.json';
import { nativeModules } from './native-modules';

/** Evaluates `entryPath` with the given expo-constants, and returns the component it registers. */
export function loadEntry(entryPath, constants) {
  jest.doMock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: constants,
  }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(`../../../${entryPath}`);
  const startServices = jest.spyOn(jest.requireActual('@/services/compose'), 'startServices');

  // The services outlive the root component, so each test has to return them to Welcome.
  afterEach(async () => {
    const services = await startServices.mock.results.at(-1)?.value;
    await services?.session.signOut();
    await services?.currentAccount();
    const members = Object.values(nativeModules).flatMap(Object.values);
    members.filter(jest.isMockFunction).forEach((mock) => mock.mockClear());
  });

  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

export function loadReleaseEntry({ sentryDsn = '' } = {}) {
  Object.assign(process.env, { GLOSA_API_URL: 'https://api.glosa.example', SENTRY_DSN: sentryDsn });
  const expoConfig = getReleaseConfig({ config: expo });
  // The release config accepts only https, and the test API serves http on the loopback interface.
  expoConfig.extra.apiUrl = process.env.API_URL;
  return loadEntry('index', { expoConfig, executionEnvironment: 'bare' });
}

export const renderApp = (App) => render(createElement(App));

/** A role query is slow, and at the default `interval` it would leave the app little CPU time. */
export const findByRole = (role, options?) => screen.findByRole(role, options, { interval: 250 });

export const findButton = (name) => findByRole('button', { name });

export const pressButton = async (name) => fireEvent.press(await findButton(name));

/** A screen can have a button with a tab's name. The tab bar comes after it. */
export async function openTab(name) {
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
}

export function waitForLabelRemoval(label) {
  return waitFor(() => expect(screen.queryAllByLabelText(label).length).toBe(0));
}

/** Waits for the opening animation, which moves the sheet's `animatedIndex` from -1 to 0. */
export function waitForSheetToOpen() {
  const getBackdrop = () => screen.UNSAFE_getByProps({ appearsOnIndex: 0 });
  return waitFor(() => expect(getBackdrop().props.animatedIndex.get()).toBe(0));
}
