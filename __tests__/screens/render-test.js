import {screen} from '@testing-library/react-native';

import {buildProject} from '../../test/builders';
import {getMeanBrightness} from '../../test/frame-metrics';
import {renderApp} from '../../test/render-app';
import {decodePng} from '../../test/render-project';
import {createTestServices} from '../../test/services';
import {
  dragFingers,
  enterText,
  pressControl,
  typeNumber,
} from '../../test/touch-driver';

async function openRenderScreen(
  services = createTestServices(),
  settings = {lastRenderSize: '16x16'},
) {
  await renderApp({services, openProject: buildProject(), settings});
  await pressControl('Render');
  return services;
}

async function shareOutput({fileSystem, shareSheet}) {
  await pressControl('Share');
  return fileSystem.readBytes(shareSheet.shareFile.mock.lastCall[0].path);
}

async function exportImage(services) {
  await pressControl('Render image');
  return decodePng(await shareOutput(services));
}

async function enterCustomSize(widthText, heightText) {
  await pressControl('Custom', 'radio');
  await enterText('Width', widthText);
  await enterText('Height', heightText);
  await pressControl('Set');
}

const isBlank = (frame) => getMeanBrightness(frame) === 0;

describe('options', () => {
  it.each([
    ['Screen', '39 × 84 PNG · 60 passes'],
    ['Square', '1080 × 1080 PNG · 60 passes'],
    ['Portrait', '1080 × 1350 PNG · 60 passes'],
    ['4K', '3840 × 2160 PNG · 25 passes'],
    ['Best, 400 passes', '16 × 16 PNG · 400 passes'],
  ])('sums up %s as "%s", with an estimate', async (label, summary) => {
    await openRenderScreen();

    await pressControl(label, 'radio');

    expect(
      await screen.findByText(new RegExp(`^${summary} · about \\d+`)),
    ).toBeOnTheScreen();
  });

  it('exports a custom size', async () => {
    const services = await openRenderScreen();

    await enterCustomSize('101', '77');

    expect(await exportImage(services)).toMatchObject({width: 101, height: 77});
  });

  it('refuses custom sides outside 16 to 8192', async () => {
    await openRenderScreen();

    await enterCustomSize('8193', '15');

    expect(screen.getAllByText('Use 16 to 8192')).toHaveLength(2);
  });

  it('remembers the size after a restart', async () => {
    const services = await openRenderScreen();
    await pressControl('Portrait', 'radio');

    await screen.unmount();
    await openRenderScreen(services, {});

    expect(screen.getByRole('radio', {name: 'Portrait'})).toBeChecked();
  });

  it('exports a transparent background', async () => {
    const services = await openRenderScreen();

    await pressControl('Transparent background', 'switch');

    expect((await exportImage(services)).pixels[3]).toBe(0);
  });

  it('encodes a time-lapse of the chosen length, at up to 1080p', async () => {
    const services = await openRenderScreen();
    await pressControl('Time-lapse', 'radio');
    await pressControl('4K', 'radio');
    await typeNumber('Length', '30');

    await pressControl('Render time-lapse');

    expect(JSON.parse(Buffer.from(await shareOutput(services)))).toEqual({
      format: 'mp4',
      width: 1920,
      height: 1080,
      fps: 30,
      frameCount: 900,
    });
  });
});

describe('reframing', () => {
  const dragOutOfView = () =>
    dragFingers('crop-preview', [{x: 0, y: 0}], [{x: 2000, y: 0}]);

  it('applies to the export', async () => {
    const services = await openRenderScreen();

    await dragOutOfView();

    expect(isBlank(await exportImage(services))).toBe(true);
  });

  it.each([
    ['is undone by Reset framing', ['Reset framing']],
    ['leaves the project unchanged', ['Back', 'Render']],
  ])('%s', async (_, labels) => {
    const services = await openRenderScreen();
    await dragOutOfView();

    for (const label of labels) {
      await pressControl(label);
    }

    expect(isBlank(await exportImage(services))).toBe(false);
  });
});

describe('wallpaper', () => {
  it('opens the chooser with an image of the size of the screen', async () => {
    const {fileSystem, wallpaperManager} = await openRenderScreen();
    await pressControl('Wallpaper', 'radio');
    await pressControl('Render wallpaper');

    await pressControl('Set as wallpaper');

    const [path] = wallpaperManager.openChooser.mock.lastCall;
    expect(decodePng(await fileSystem.readBytes(path))).toMatchObject({
      width: 39,
      height: 84,
    });
  });

  it('is hidden where it is unsupported', async () => {
    const services = createTestServices();
    services.deviceCapabilities.isWallpaperSupported.mockResolvedValue(false);

    await openRenderScreen(services);

    expect(screen.queryByText(/wallpaper/i)).not.toBeOnTheScreen();
  });
});
