import {screen} from '@testing-library/react-native';

import {createFakeClipEncoder} from '../../dev/services/fake-clip-encoder';
import {buildProject} from '../../test/builders/project';
import {setAppState} from '../../test/drivers/app-state';
import {countOutputFiles} from '../../test/drivers/output-files';
import {renderApp} from '../../test/drivers/render-app';
import {pressControl} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

async function openRenderScreen(services = createScreenServices()) {
  await renderApp({
    openProject: buildProject(),
    services,
    settings: {lastRenderSize: '16x16'},
  });
  await pressControl('Render');
  return services;
}

async function openResultScreen(services = createScreenServices()) {
  await openRenderScreen(services);
  await pressControl('Render image');
  await screen.findByRole('heading', {name: 'Ready'});
  return services;
}

describe('a job in progress', () => {
  async function startEndlessJob() {
    const services = createScreenServices();
    services.clipEncoder = createFakeClipEncoder({
      ...services,
      encodingDurationMs: 1e9,
    });
    const encodeClip = jest.spyOn(services.clipEncoder, 'encodeClip');
    await openRenderScreen(services);
    await pressControl('Time-lapse', 'radio');
    await pressControl('Render time-lapse');
    await screen.findByText(/^Finishing/);
    return {services, ...encodeClip.mock.lastCall[1]};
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
    const {signal} = await startEndlessJob();
    await pressControl('Back');

    await pressControl(answer);

    expect(signal.aborted).toBe(isCancelled);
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
    const {workerPool} = await startEndlessJob();
    const onRunnable = jest.fn();
    await setAppState('inactive');
    workerPool.waitUntilResumed().then(onRunnable);

    for (const appState of appStates) {
      await setAppState(appState);
    }

    expect(onRunnable).toHaveBeenCalledTimes(runCount);
  });
});

it('returns to the Editor on Done, after asking', async () => {
  await openResultScreen();

  await pressControl('Done');
  await pressControl('Discard');

  expect(await screen.findByRole('button', {name: 'Moves'})).toBeOnTheScreen();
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

  it('does not cover the image with its blank first frame before Play', async () => {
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
