import { accountScenarios } from './account';
import { catalogScenarios } from './catalog';
import { libraryScenarios } from './library';
import { readerScenarios } from './reader';
import { wordsScenarios } from './words';

/**
 * Every screen and state of the app, shared by the screenshots and the accessibility tests.
 * A scenario takes `{ page, backend, capture }`, drives the app as a user, and calls
 * `capture(sceneName, readyLocator)` at each scene. `capture` waits until `readyLocator` is visible.
 */
export const SCENARIOS = Object.entries({
  ...accountScenarios,
  ...catalogScenarios,
  ...libraryScenarios,
  ...readerScenarios,
  ...wordsScenarios,
});
