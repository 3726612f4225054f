import {renderHook, screen, waitFor} from '@testing-library/react-native';

import {createCodedError} from '../../lib/errors';
import ResultScreen from '../../lib/screens/result/ResultScreen';
import {useRemainingTime} from '../../lib/screens/result/use-remaining-time';
import {buildProject} from '../../test/builders/project';
import {setAppState} from '../../test/drivers/app-state';
import {countOutputFiles} from '../../test/drivers/output-files';
import {renderScreen} from '../../test/drivers/render-screen';
import {dragPointers, pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

async function openResultScreen(services = createScreenServices(), width = 16) {
  const request = {
    outputType: 'image',
    project: buildProject(),
    width,
    height: 16,
    passes: 60,
  };
  await renderScreen(ResultScreen, {services, params: {request}});
  await screen.findByRole('heading', {name: 'Ready'});
  return services;
}

describe('the result', () => {
  it('lets the screen sleep again', async () => {
    const {deviceCapabilities} = await openResultScreen();

    await waitFor(() =>
      expect(deviceCapabilities.setKeepAwake).toHaveBeenLastCalledWith(false),
    );
  });

  it('has no wallpaper button where it is unsupported', async () => {
    const services = createScreenServices();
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
});

describe('leaving', () => {
  const queryPrompt = () => screen.queryByText('Discard this render?');

  const expectFileCount = (services, expected) =>
    waitFor(async () =>
      expect(await countOutputFiles(services)).toBe(expected),
    );

  it('keeps the render if the prompt is cancelled', async () => {
    const services = await openResultScreen();
    await pressControl('Back');

    await pressControl('Cancel');

    expect(screen.getByRole('heading', {name: 'Ready'})).toBeOnTheScreen();
    await expectFileCount(services, 1);
  });

  it('deletes a discarded render', async () => {
    const services = await openResultScreen();
    await pressControl('Back');

    await pressControl('Discard');

    await expectFileCount(services, 0);
  });

  it('asks after a dismissed share sheet', async () => {
    const {shareSheet} = await openResultScreen();
    shareSheet.shareFile.mockResolvedValue(false);
    await pressControl('Share');

    await pressControl('Back');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it.each([
    ['Save to Photos', 0],
    ['Share', 1],
    ['Set as wallpaper', 1],
  ])(
    'after "%s" asks nothing and retains %d file',
    async (label, fileCount) => {
      const services = await openResultScreen();
      await pressControl(label);

      await pressControl('Back');

      expect(queryPrompt()).not.toBeOnTheScreen();
      await expectFileCount(services, fileCount);
    },
  );
});

describe('the full-screen view', () => {
  const getTransform = () =>
    Object.assign(
      {},
      ...screen.getByTestId('zoom-content').props.style.at(-1).transform,
    );

  it('shows the file itself', async () => {
    await openResultScreen();

    await pressControl('View full screen');

    expect(screen.getByLabelText('Test piece').props.source.uri).toMatch(
      /piece\.png$/,
    );
  });

  it('gives each pixel one pixel of the screen at 100%', async () => {
    await openResultScreen();
    await pressControl('View full screen');

    await pressControl('100%', 'radio');

    // The screen of the tests has 0.1 pixels a point.
    expect(screen.getByTestId('zoom-content')).toHaveStyle({width: 160});
    expect(getTransform().scale).toBe(1);
  });

  it('offers only 100% for an image as wide as the screen', async () => {
    await openResultScreen(createScreenServices(), 39);

    await pressControl('View full screen');

    expect(screen.getByRole('radio')).toHaveAccessibleName('100%');
  });

  it('keeps a fitted image in place during a drag', async () => {
    await openResultScreen();
    await pressControl('View full screen');

    await dragPointers('zoom-area', [{x: 0, y: 0}], [{x: 300, y: 0}]);

    expect(getTransform().translateX).toBeCloseTo(0);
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
