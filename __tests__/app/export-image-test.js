import {buildProject} from '../../test/builders/project';
import {getMeanBrightness} from '../../test/drivers/frame-metrics';
import {renderApp} from '../../test/drivers/render-app';
import {decodePng} from '../../test/drivers/render-project';
import {
  dragPointers,
  enterText,
  pressControl,
  typeNumber,
} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

async function openRenderScreen(
  services = createScreenServices(),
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
  it('exports a custom size', async () => {
    const services = await openRenderScreen();

    await enterCustomSize('101', '77');

    expect(await exportImage(services)).toMatchObject({width: 101, height: 77});
  });

  it('exports a transparent background', async () => {
    const services = await openRenderScreen();

    await pressControl('Transparent background', 'switch');

    expect((await exportImage(services)).pixels[3]).toBe(0);
  });

  it('encodes a time-lapse of the chosen length, at up to 1080p', async () => {
    const services = await openRenderScreen();
    await pressControl('Time-lapse', 'radio');
    await pressControl('HD', 'radio');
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
    dragPointers('crop-preview', [{x: 0, y: 0}], [{x: 2000, y: 0}]);

  it('applies to the export', async () => {
    const services = await openRenderScreen();

    await dragOutOfView();

    expect(isBlank(await exportImage(services))).toBe(true);
  });

  it.each([
    ['is undone by Reset framing', ['Reset framing'], false],
    ['is remembered', ['Back', 'Render'], true],
  ])('%s', async (_, labels, expected) => {
    const services = await openRenderScreen();
    await dragOutOfView();

    for (const label of labels) {
      await pressControl(label);
    }

    expect(isBlank(await exportImage(services))).toBe(expected);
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
});
