import {screen} from '@testing-library/react-native';

import {buildFlame} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {listStoredNames} from '../../test/drivers/library';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';

it('does not read the clipboard before a tap on Paste', async () => {
  const {clipboard} = await renderApp();

  await pressControl('Import');

  await screen.findByRole('button', {name: 'Paste'});
  expect(clipboard.readText).not.toHaveBeenCalled();
});

it('pastes the flame that Copy wrote, as a new project', async () => {
  const services = await renderApp({projects: [buildProject({name: 'Fern'})]});
  const {readText, writeText} = services.clipboard;
  await pressControl('Actions for Fern');
  await pressControl('Export .flame');
  await pressControl('Copy');
  readText.mockResolvedValue(
    `My new one: ${writeText.mock.lastCall[0]} Enjoy!`,
  );

  await pressControl('Import');
  await pressControl('Paste');
  await pressControl('Save as a new piece');

  await screen.findByRole('button', {name: 'Save and exit'});
  expect(await listStoredNames(services)).toEqual(['Fern', 'Fern (2)']);
});

it('says that the clipboard has no flame, and pastes again', async () => {
  const {clipboard} = await renderApp();
  await pressControl('Import');
  await pressControl('Paste');
  await screen.findByText('No flame to paste');
  clipboard.readText.mockResolvedValue(
    buildFlame({attributes: 'name="Ember"'}),
  );

  await pressControl('Paste again');

  expect(await screen.findByRole('heading', {name: 'Ember'})).toBeOnTheScreen();
});
