import {renderHook, screen, waitFor} from '@testing-library/react-native';

import {createFakeClipEncoder} from '../../dev/services/fake-clip-encoder';
import {createCodedError} from '../../lib/errors';
import {useRemainingTime} from '../../lib/screens/result/use-remaining-time';
import {setAppState} from '../../test/app-state';
import {renderEditor} from '../../test/editor-driver';
import {countOutputFiles} from '../../test/output-files';
import {createTestServices} from '../../test/services';
import {pressControl} from '../../test/touch-driver';

async function openRenderScreen(services = createTestServices()) {
  await renderEditor({}, {services, settings: {lastRenderSize: '16x16'}});
  await pressControl('Render');
  return services;
}

async function openResultScreen(services = createTestServices()) {
  await openRenderScreen(services);
  await pressControl('Render image');
  await screen.findByRole('heading', {name: 'Ready'});
  return services;
}

afterEach(() => setAppState('active'));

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
    await screen.findByText(/^Finishing/);
    return {services, control: encodeClip.mock.lastCall[1].control};
  }

  it('returns to the Render screen on Cancel', async () => {
    await startEndlessJob();

    await pressControl('Cancel');

    expect(
      await screen.findByRole('button', {name: 'Render time-lapse'}),
    ).toBeOnTheScreen();
  });

  it('leaves no file after Cancel', async () => {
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

  it('has no wallpaper button where it is unsupported', async () => {
    const services = createTestServices();
    services.deviceCapabilities.isWallpaperSupported.mockResolvedValue(false);

    await openResultScreen(services);

    expect(screen.queryByText(/wallpaper/i)).not.toBeOnTheScreen();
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
    ['Share', 'shareSheet', 'shareFile', /share sheet didn’t open/],
    ['Save to Photos', 'photoLibrary', 'saveFile', /couldn’t be saved/],
    [
      'Set as wallpaper',
      'wallpaperManager',
      'openChooser',
      /chooser didn’t open/,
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

  it('shows no error after a dismissed share sheet', async () => {
    const {shareSheet} = await openResultScreen();
    shareSheet.shareFile.mockResolvedValue(undefined);

    await pressControl('Share');

    expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/didn’t open/)).not.toBeOnTheScreen();
  });

  it('returns to the Editor on Done', async () => {
    await openResultScreen();

    await pressControl('Done');

    expect(
      await screen.findByRole('button', {name: 'Moves'}),
    ).toBeOnTheScreen();
  });
});

describe('a finished time-lapse', () => {
  async function renderTimeLapse() {
    await openRenderScreen();
    await pressControl('Time-lapse', 'radio');
    await pressControl('Render time-lapse');
    await screen.findByRole('heading', {name: 'Ready'});
  }

  it('states its duration', async () => {
    await renderTimeLapse();

    expect(screen.getByText(/^128 × 128 MP4 · 10 s/)).toBeOnTheScreen();
  });

  it('does not cover the picture with its blank first frame before Play', async () => {
    await renderTimeLapse();

    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function failRender(outputLabel) {
    const services = await openRenderScreen();
    services.fileSystem.setCapacity(1e6);
    await pressControl(outputLabel, 'radio');
    await pressControl(`Render ${outputLabel.toLowerCase()}`);
    await screen.findByRole('heading', {name: 'Not enough space'});
    return services;
  }

  it('offers a way back to the sizes', async () => {
    await failRender('Image');

    await pressControl('Choose a smaller size');

    expect(
      await screen.findByRole('radio', {name: 'Square'}),
    ).toBeOnTheScreen();
  });

  it('offers no smaller size for a wallpaper', async () => {
    await failRender('Wallpaper');

    expect(screen.queryByText('Choose a smaller size')).not.toBeOnTheScreen();
  });

  it('renders on Retry once there is enough space', async () => {
    const {fileSystem} = await failRender('Image');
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
