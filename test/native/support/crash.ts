import { jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { openTab } from './app';
import { consoleError } from './console';

/** Opens the Catalog while book covers throw `error`, and waits for the error screen. */
export async function crashCatalog(error) {
  const renderSvg = jest.spyOn(Svg.prototype, 'render').mockImplementation(() => {
    throw error;
  });
  // React logs each error that a boundary catches.
  await consoleError.withImplementation(
    () => {},
    async () => {
      await openTab('Catalog');
      await screen.findByText('Something went wrong');
    },
  );
  consoleError.mockClear();
  renderSvg.mockRestore();
}
