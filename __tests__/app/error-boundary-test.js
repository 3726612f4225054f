import {screen} from '@testing-library/react-native';

import {buildProject} from '../../test/builders/project';
import {readSavedProject} from '../../test/drivers/library';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';

jest.mock('../../lib/screens/mutation/MutationScreen', () => ({
  __esModule: true,
  default: function MutationScreen() {
    throw new Error('Injected render error');
  },
}));

async function editAndCrash() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp({openProject: buildProject()});
  await pressControl('Symmetry');
  await pressControl('Increase Symmetry');
  await pressControl('Explore');
  return services;
}

it('saves the pending edits when a screen throws', async () => {
  const services = await editAndCrash();

  await screen.findByText(/Your work is saved/);

  expect((await readSavedProject(services)).symmetry).toBe(2);
});

it('leads back to the Menu', async () => {
  await editAndCrash();

  await pressControl('Back to my pieces');

  expect(
    await screen.findByRole('button', {name: 'Test piece'}),
  ).toBeOnTheScreen();
});
