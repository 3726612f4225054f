import {act, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import RandomFeedScreen from '../../lib/screens/random-feed/RandomFeedScreen';
import {buildProject} from '../../test/builders/project';
import {renderScreen} from '../../test/drivers/render-screen';
import {
  dragHorizontally,
  emitGestureEvent,
  pressControl,
} from '../../test/drivers/touch';
import {createScreenServices} from '../../test/fakes/services';

jest.mock('../../lib/math/random', () => ({
  ...jest.requireActual('../../lib/math/random'),
  createSeed: () => 0,
}));

/** Each generated project is named after its seed, and each frame records what it shows. */
function createFeedServices() {
  const services = createScreenServices({
    createWorker: () => ({
      sendRequest: async ({seed}) => buildProject({name: `Seed ${seed}`}),
      terminate() {},
    }),
  });
  services.renderer.renderFrame.mockImplementation(
    async ({name}, {isParallel = false}) => ({name, isRefined: isParallel}),
  );
  return services;
}

const findProjectImage = (seed) =>
  screen.findByRole('img', {name: `Preview of Seed ${seed}`});

async function renderFeed(services = createFeedServices()) {
  await renderScreen(RandomFeedScreen, {services});
  await findProjectImage(0);
  return services;
}

/** Resolves with a function that finishes the frames of every project but the first. */
async function renderFeedWithPendingFrames() {
  const services = createFeedServices();
  let resolveFrame;
  const pendingFrame = new Promise((resolve) => {
    resolveFrame = resolve;
  });
  services.renderer.renderFrame.mockImplementation(async ({name}) =>
    name === 'Seed 0' ? {} : pendingFrame,
  );
  await renderFeed(services);
  return () => act(async () => resolveFrame({}));
}

const listPreloadedNames = ({renderer}) =>
  renderer.renderFrame.mock.calls
    .filter(([, {isParallel}]) => !isParallel)
    .map(([{name}]) => name);

async function pressThroughSeeds(label, seeds) {
  for (const seed of seeds) {
    await pressControl(label);
    await findProjectImage(seed);
  }
}

it.each([
  ['Another', () => pressControl('Another')],
  ['a tap', () => emitGestureEvent('feed-pager-tap', 'onActivate', {x: 100})],
  ['a swipe to the left', () => dragHorizontally('feed-pager', 300, 100)],
])('shows the next project after %s', async (_, performAction) => {
  await renderFeed();

  await performAction();

  expect(await findProjectImage(1)).toBeOnTheScreen();
});

it.each([
  ['Previous piece', () => pressControl('Previous piece')],
  ['a swipe to the right', () => dragHorizontally('feed-pager', 100, 300)],
])('returns to the previous project after %s', async (_, performAction) => {
  await renderFeed();
  await pressThroughSeeds('Another', [1]);

  await performAction();

  expect(await findProjectImage(0)).toBeOnTheScreen();
});

it.each([
  ['a drag of 20 points', 180],
  ['a swipe to the right', 380],
])('stays on the first project after %s', async (_, endX) => {
  await renderFeed();

  await dragHorizontally('feed-pager', 200, endX);

  expect(await findProjectImage(0)).toBeOnTheScreen();
});

it('renders the next three projects in advance', async () => {
  const services = await renderFeed();

  await waitFor(() =>
    expect(listPreloadedNames(services)).toEqual([
      'Seed 0',
      'Seed 1',
      'Seed 2',
      'Seed 3',
    ]),
  );
});

it('refines only the current project', async () => {
  const {drawFrame} = await renderFeed();

  await waitFor(() =>
    expect(
      drawFrame.mock.calls
        .map(([frame]) => frame)
        .filter(({isRefined}) => isRefined),
    ).toEqual([{name: 'Seed 0', isRefined: true}]),
  );
});

it('releases a project four pages back, and generates the same one on return', async () => {
  const services = await renderFeed();
  await pressThroughSeeds('Another', [1, 2, 3, 4]);
  services.renderer.renderFrame.mockClear();

  await pressThroughSeeds('Previous piece', [3, 2, 1, 0]);

  expect(listPreloadedNames(services)).toEqual(['Seed 0']);
});

it('keeps the current image until the requested one is rendered', async () => {
  const finishFrames = await renderFeedWithPendingFrames();

  await pressControl('Another');

  expect(screen.getByLabelText('Working')).toBeOnTheScreen();
  expect(await findProjectImage(0)).toBeOnTheScreen();
  await finishFrames();
  expect(await findProjectImage(1)).toBeOnTheScreen();
});

it('announces each project to a screen reader', async () => {
  await renderFeed();

  await pressThroughSeeds('Another', [1]);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Seed 1',
  );
});

describe('after a failed render', () => {
  beforeEach(async () => {
    const services = createFeedServices();
    services.renderer.renderFrame.mockRejectedValueOnce(
      new Error('Out of memory'),
    );
    await renderScreen(RandomFeedScreen, {services});
    await screen.findByText('This piece couldn’t be made');
  });

  it('does not offer Keep', () => {
    expect(screen.queryByRole('button', {name: 'Keep and edit'})).toBeNull();
  });

  it('shows the project on Retry', async () => {
    await pressControl('Retry');

    expect(await findProjectImage(0)).toBeOnTheScreen();
  });
});

it('stays on the project if Keep cannot store it', async () => {
  const {projectStore} = await renderFeed();
  jest
    .spyOn(projectStore, 'saveProject')
    .mockRejectedValue(new Error('I/O error'));

  await pressControl('Keep and edit');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(await findProjectImage(0)).toBeOnTheScreen();
});
