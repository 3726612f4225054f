import {renderHook, screen, waitFor} from '@testing-library/react-native';

import {createFakeClipEncoder} from '../../dev/services/fake-clip-encoder';
import {createCodedError} from '../../lib/errors';
import {useRemainingTime} from '../../lib/screens/result/use-remaining-time';
import {setAppState} from '../../test/app-state';
import {buildProject} from '../../test/builders';
import {getMeanBrightness} from '../../test/frame-metrics';
import {countOutputFiles} from '../../test/output-files';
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

async function openResultScreen(services) {
  const openedServices = await openRenderScreen(services);
  await pressControl('Render image');
  await screen.findByRole('heading', {name: 'Ready'});
  return openedServices;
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

afterEach(() => setAppState('active'));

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

    expect(
      screen.getAllByText('Enter a whole number from 16 to 8192.'),
    ).toHaveLength(2);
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

  it.each([
    ['Render', openRenderScreen],
    ['Result', openResultScreen],
  ])(
    'is hidden on the %s screen where it is unsupported',
    async (_, openScreen) => {
      const services = createTestServices();
      services.deviceCapabilities.isWallpaperSupported.mockResolvedValue(false);

      await openScreen(services);

      expect(screen.queryByText(/wallpaper/i)).not.toBeOnTheScreen();
    },
  );
});

describe('a job in progress', () => {
  async function startEndlessJob() {
    const services = createTestServices();
    services.clipEncoder = createFakeClipEncoder({
      ...services,
      encodingDurationMs: 1e9,
    });
    const encodeClip = jest.spyOn(services.clipEncoder, 'encodeClip');
    await openRenderScreen(services);
    await pressControl('Time-lapse', 'radio');
    await pressControl('Render time-lapse');
    await screen.findByText(/^Writing the file/);
    return {services, control: encodeClip.mock.lastCall[1].control};
  }

  it('returns to the Render screen on Cancel, and leaves no file', async () => {
    const {services} = await startEndlessJob();

    await pressControl('Cancel');

    await screen.findByRole('button', {name: 'Render time-lapse'});
    expect(await countOutputFiles(services)).toBe(0);
  });

  it.each([
    ['Stop', true],
    ['Keep going', false],
  ])('asks before leaving, and obeys "%s"', async (answer, isCancelled) => {
    const {control} = await startEndlessJob();
    await pressControl('Back');

    await pressControl(answer);

    expect(control.isCancelled()).toBe(isCancelled);
  });

  it('keeps the screen awake', async () => {
    const {services} = await startEndlessJob();

    expect(services.deviceCapabilities.setKeepAwake).toHaveBeenLastCalledWith(
      true,
    );
  });

  it.each([
    ['pauses in the background', ['background'], 0],
    ['continues when the app returns', ['background', 'active'], 1],
  ])('%s', async (_, appStates, runCount) => {
    const {control} = await startEndlessJob();
    const onRunnable = jest.fn();
    await setAppState('inactive');
    control.waitUntilRunnable().then(onRunnable, () => {});

    for (const appState of appStates) {
      await setAppState(appState);
    }

    expect(onRunnable).toHaveBeenCalledTimes(runCount);
  });
});

describe('the result', () => {
  it('lets the screen sleep again', async () => {
    const {deviceCapabilities} = await openResultScreen();

    await waitFor(() =>
      expect(deviceCapabilities.setKeepAwake).toHaveBeenLastCalledWith(false),
    );
  });

  it('is saved to the photo library', async () => {
    const {photoLibrary} = await openResultScreen();

    await pressControl('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    expect(photoLibrary.saveFile).toHaveBeenCalledWith({
      path: expect.stringMatching(/\/Test piece\.png$/),
      mimeType: 'image/png',
    });
  });

  it.each([
    ['Share instead', 'shareSheet', 'shareFile'],
    ['Open Settings', 'photoLibrary', 'openPermissionSettings'],
  ])(
    'offers "%s" after a denied permission',
    async (label, serviceName, methodName) => {
      const services = await openResultScreen();
      services.photoLibrary.saveFile.mockRejectedValue(
        createCodedError('PERMISSION_DENIED', 'Denied'),
      );
      await pressControl('Save to Photos');

      await pressControl(label);

      expect(services[serviceName][methodName]).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    ['Share', 'shareSheet', 'shareFile', /share sheet couldn’t be opened/],
    ['Save to Photos', 'photoLibrary', 'saveFile', /couldn’t be saved/],
    [
      'Set as wallpaper',
      'wallpaperManager',
      'openChooser',
      /chooser couldn’t be opened/,
    ],
  ])(
    'reports a failure of "%s"',
    async (label, serviceName, methodName, message) => {
      const services = await openResultScreen();
      services[serviceName][methodName].mockRejectedValue(new Error('Failed'));

      await pressControl(label);

      expect(await screen.findByText(message)).toBeOnTheScreen();
    },
  );

  it('is reached by Retry once there is enough space', async () => {
    const {fileSystem} = await openRenderScreen();
    fileSystem.setCapacity(1e6);
    await pressControl('Render image');
    await screen.findByRole('heading', {name: 'Not enough space'});
    fileSystem.setCapacity(1e9);

    await pressControl('Retry');

    expect(await screen.findByText(/^16 × 16 PNG · \d KB$/)).toBeOnTheScreen();
  });
});

describe('the time left', () => {
  async function reportProgress(hook, progress, timeSec) {
    jest.spyOn(Date, 'now').mockReturnValue(1000 * timeSec);
    await hook.rerender(progress);
  }

  function startTiming() {
    jest.spyOn(Date, 'now').mockReturnValue(0);
    return renderHook((progress) => useRemainingTime(progress, null), {
      initialProps: 0,
    });
  }

  afterEach(() => Date.now.mockRestore());

  it('follows the measured rate', async () => {
    const hook = await startTiming();

    await reportProgress(hook, 0.25, 10);

    expect(hook.result.current).toBe(30);
  });

  it('leaves out the time in the background', async () => {
    const hook = await startTiming();
    await setAppState('background');
    await reportProgress(hook, 0, 600);
    await setAppState('active');

    await reportProgress(hook, 0.25, 610);

    expect(hook.result.current).toBe(30);
  });
});
