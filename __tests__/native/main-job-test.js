import '../../test/fakes/native/mock-device-libraries';

import {pick} from '@react-native-documents/picker';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {AppRegistry, Linking} from 'react-native';

import {createNativeServices} from '../../lib/native';
import {buildClipProject} from '../../test/builders/clip';
import {buildFlame} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {renderApp} from '../../test/drivers/render-app';
import {decodePng} from '../../test/drivers/render-project';
import {pressControl, typeNumber} from '../../test/drivers/touch';
import {
  device,
  DOCUMENTS_DIRECTORY,
  emitUrl,
  provideExternalFile,
  resetDevice,
} from '../../test/fakes/native/device';

function launchApp(options) {
  return renderApp({
    services: createNativeServices(),
    settings: {lastRenderSize: '48x32'},
    ...options,
  });
}

/** Waits until `items` is not empty, and returns its first item. */
async function waitForFirstItem(items) {
  await waitFor(() => expect(items).not.toHaveLength(0));
  return items[0];
}

async function readStoredProjects() {
  const entries = await device.disk.listDirectory(
    `${DOCUMENTS_DIRECTORY}/projects`,
  );
  return Promise.all(
    entries
      .filter(({name}) => name.endsWith('.json'))
      .map(async ({path}) => JSON.parse(await device.disk.readText(path))),
  );
}

function waitForStoredProjects(expectedProjects) {
  return waitFor(async () =>
    expect(await readStoredProjects()).toMatchObject(expectedProjects),
  );
}

async function renderImage() {
  await pressControl('Render');
  await pressControl('Render image');
}

describe.each([
  ['ios', 'android'],
  ['android', 'ios'],
])('the app on %s', (platform, otherPlatform) => {
  beforeEach(() => resetDevice(platform));

  it('goes from a preset, through an edit, to a shared PNG', async () => {
    await launchApp();

    await pressControl('New piece');
    await pressControl('Spiral');
    await pressControl('Symmetry');
    await typeNumber('Symmetry', '3');
    await renderImage();
    await pressControl('Share');

    const {name, type, bytes} = await waitForFirstItem(device.sharedFiles);
    expect({name, type}).toEqual({name: 'Spiral.png', type: 'image/png'});
    expect(decodePng(bytes)).toMatchObject({width: 48, height: 32});
    await waitForStoredProjects([{name: 'Spiral', symmetry: 3}]);
  });

  it(`shares a .loci that launches the app on ${otherPlatform}`, async () => {
    const project = buildProject({name: 'Rosé', symmetry: 4});
    await launchApp({projects: [project]});
    await pressControl('Actions for Rosé');
    await pressControl('Share project file');
    const {name, bytes} = await waitForFirstItem(device.sharedFiles);
    await screen.unmount();
    await resetDevice(otherPlatform);
    Linking.getInitialURL.mockResolvedValue(
      await provideExternalFile(name, bytes),
    );

    await launchApp();
    await pressControl('Save as a new piece');

    await waitForStoredProjects([
      {name: 'Rosé', symmetry: 4, moves: project.moves},
    ]);
  });
});

describe('services on iOS', () => {
  beforeEach(() => resetDevice('ios'));

  it('registers a root component that shows the Menu', async () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../..');
    const [appName, getRootComponent] = registerComponent.mock.lastCall;
    const Root = getRootComponent();

    await render(<Root />);

    expect(appName).toBe('Filigree');
    expect(
      await screen.findByRole('button', {name: 'New piece'}),
    ).toBeOnTheScreen();
  });

  it('draws the live render with Skia', async () => {
    await launchApp({openProject: buildProject({background: '#102030'})});

    const {data} = await waitForFirstItem(device.skiaImages);

    expect(data.bytes.subarray(0, 4)).toEqual(
      Uint8Array.of(0x10, 0x20, 0x30, 0xff),
    );
  });

  it('saves an image to Photos', async () => {
    await launchApp({openProject: buildProject()});

    await renderImage();
    await pressControl('Save to Photos');

    const {bytes} = await waitForFirstItem(device.savedAssets);
    expect(decodePng(bytes)).toMatchObject({width: 48, height: 32});
  });

  it('imports a flame from the picker', async () => {
    const uri = await provideExternalFile('Ember.flame', strToU8(buildFlame()));
    pick.mockResolvedValueOnce([{uri}]);
    await launchApp();

    await pressControl('Import a project file');
    await pressControl('Save as a new piece');

    await waitForStoredProjects([{name: 'Ember'}]);
  });
});

describe('services on Android', () => {
  beforeEach(() => resetDevice('android'));

  it("passes an image of the screen's size to the wallpaper chooser", async () => {
    await launchApp({openProject: buildProject()});

    await pressControl('Render');
    await pressControl('Wallpaper', 'radio');
    await pressControl('Render wallpaper');
    await pressControl('Set as wallpaper');

    const bytes = await waitForFirstItem(device.wallpapers);
    expect(decodePng(bytes)).toMatchObject({width: 39, height: 84});
  });

  it('encodes every frame of an MP4 clip and shares the file', async () => {
    await launchApp({openProject: buildClipProject({quality: 'draft'})});

    await pressControl('Render');
    await pressControl('Animate', 'radio');
    await pressControl('Export clip');
    await pressControl('Share');

    const {type, bytes} = await waitForFirstItem(device.sharedFiles);
    expect(type).toBe('video/mp4');
    expect(JSON.parse(Buffer.from(bytes))).toEqual({
      width: 480,
      height: 480,
      fps: 15,
      frameCount: 15,
    });
  });

  it('refuses a corrupt file that arrives during an edit', async () => {
    await launchApp({openProject: buildProject()});
    await screen.findByRole('button', {name: 'Render'});
    const uri = await provideExternalFile('Broken.loci', strToU8('PK\x03\x04'));

    await act(() => emitUrl(uri));

    expect(
      await screen.findByText("This file can't be opened."),
    ).toBeOnTheScreen();
  });
});
