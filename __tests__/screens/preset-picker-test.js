import {screen} from '@testing-library/react-native';

import {renderApp} from '../../test/render-app';
import {pressControl} from '../../test/touch-driver';

it('opens the Editor for a preset', async () => {
  await renderApp();
  await pressControl('New piece');

  await pressControl('Elliptic Flower');

  expect(await screen.findByRole('button', {name: 'Render'})).toBeOnTheScreen();
});
