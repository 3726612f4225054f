import '../../test/fakes/native/mock-device-libraries';

import Clipboard from '@react-native-clipboard/clipboard';
import {pick} from '@react-native-documents/picker';
import {screen} from '@testing-library/react-native';

import {createNativeServices} from '../../lib/native';
import {buildFlame} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {buildLoci} from '../../test/drivers/import';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';
import {
  createNativeError,
  device,
  provideExternalFile,
  resetDevice,
} from '../../test/fakes/native/device';
import {createFakeRenderer} from '../../test/fakes/renderer';

async function launchApp(platform) {
  await resetDevice(platform);
  await renderApp({
    services: {...createNativeServices(), renderer: createFakeRenderer()},
    projects: [buildProject({name: 'Fern'})],
  });
  await screen.findByTestId('project-thumbnail');
}

async function chooseImportSource(label) {
  await pressControl('Import');
  await pressControl(label);
}

/** Makes the picker return a valid project file, and resolves with its URI. */
async function providePickedFile() {
  const uri = await provideExternalFile('Moss.loci', buildLoci({name: 'Moss'}));
  pick.mockResolvedValueOnce([{uri}]);
  return uri;
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => launchApp(platform));

  it('previews a picked file', async () => {
    await providePickedFile();

    await chooseImportSource('Choose a file');

    expect(await screen.findByText('Moss')).toBeOnTheScreen();
  });

  it('stays in the Menu after a dismissed picker', async () => {
    pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));

    await chooseImportSource('Choose a file');

    expect(pick).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', {name: 'New piece'})).toBeOnTheScreen();
  });

  it('does not call a file damaged after a picker failure', async () => {
    pick.mockRejectedValueOnce(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

    await chooseImportSource('Choose a file');

    expect(await screen.findByText(/device couldn’t read/)).toBeOnTheScreen();
  });

  it('previews a pasted flame', async () => {
    device.clipboardText = buildFlame({attributes: 'name="Ember"'});

    await chooseImportSource('Paste');

    expect(await screen.findByText('Ember')).toBeOnTheScreen();
  });

  it('copies a flame', async () => {
    await pressControl('Actions for Fern');
    await pressControl('Export .flame');

    await pressControl('Copy');

    expect(device.clipboardText).toContain('<flame name="Fern"');
  });
});

describe('only on Android', () => {
  beforeEach(() => launchApp('android'));

  it('names a full disk if the picked file cannot be copied', async () => {
    await providePickedFile();
    device.disk.setCapacity(0);

    await chooseImportSource('Choose a file');

    expect(await screen.findByText(/Not enough space/)).toBeOnTheScreen();
  });

  it('does not call a file damaged if its provider denies access', async () => {
    device.providerFiles.delete(await providePickedFile());

    await chooseImportSource('Choose a file');

    expect(await screen.findByText(/device couldn’t read/)).toBeOnTheScreen();
  });

  it('treats an unreadable clipboard as empty', async () => {
    Clipboard.getString.mockRejectedValueOnce(
      createNativeError('EUNSPECIFIED'),
    );

    await chooseImportSource('Paste');

    expect(await screen.findByText('No flame to paste')).toBeOnTheScreen();
  });
});
