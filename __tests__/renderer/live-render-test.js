import {createLiveRender} from '../../lib/renderer/live';
import {INITIAL_SAMPLE_COUNT} from '../../lib/renderer/request-size';
import {handleRequest} from '../../lib/workers/handle-request';
import {createWorkerPool} from '../../lib/workers/worker-pool';
import {buildDotMove, buildProject} from '../../test/builders/project';
import {getPixel} from '../../test/drivers/frame-metrics';
import {transferMessage} from '../../test/fakes/in-process-worker';

const SMALL_SCENE = {
  project: buildProject(),
  size: {width: 40, height: 60},
  liveQuality: 'low',
};
const LARGE_SCENE = {
  ...SMALL_SCENE,
  size: {width: 600, height: 800},
  liveQuality: 'high',
};

let liveRender;

/** Starts a live render on workers that report `durationMs`, but take no time on the fake clock. */
function startLiveRender(scene, durationMs = 0) {
  const frames = [];
  const onStatusChange = jest.fn();
  const sendRequest = jest.fn(async (request) =>
    transferMessage({...handleRequest(transferMessage(request)), durationMs}),
  );
  const workerPool = createWorkerPool(() => ({sendRequest, terminate() {}}), 2);
  const getRequests = (type) =>
    sendRequest.mock.calls.flat().filter((request) => request.type === type);
  const countAddedSamples = () =>
    getRequests('addBatch').reduce(
      (sum, {batch}) => sum + batch.sampleCount,
      0,
    );
  liveRender = createLiveRender(workerPool, {
    onFrame: ({frame}) =>
      frames.push({...frame, addedSampleCount: countAddedSamples()}),
    onStatusChange,
  });
  liveRender.start(scene);
  return {frames, onStatusChange, sendRequest, getRequests, countAddedSamples};
}

async function advanceUntil(isDone) {
  while (!isDone()) {
    await jest.advanceTimersByTimeAsync(10);
  }
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  liveRender?.stop();
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();
});

it('first shows a draft at a reduced resolution', async () => {
  const {frames} = startLiveRender(LARGE_SCENE);

  await jest.advanceTimersByTimeAsync(0);

  expect(frames[0].width).toBeLessThan(200);
});

it('raises the resolution in steps to that of the view', async () => {
  const {frames} = startLiveRender(LARGE_SCENE);

  await jest.advanceTimersByTimeAsync(1000);

  expect(frames.slice(1, 4).map((frame) => frame.width)).toEqual([
    200, 300, 600,
  ]);
});

it('does not follow a draft at full resolution with a noisier frame', async () => {
  const {frames, getRequests} = startLiveRender(SMALL_SCENE);

  await advanceUntil(() => frames.length >= 2);

  const [draftRequest] = getRequests('renderFrameSync');
  expect(frames[1].addedSampleCount).toBeGreaterThan(
    draftRequest.options.sampleCount,
  );
});

it('skips the edits that a later one replaced', async () => {
  const {frames} = startLiveRender(SMALL_SCENE);

  for (const background of ['#010000', '#020000', '#030000']) {
    liveRender.start({...SMALL_SCENE, project: buildProject({background})});
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(frames.map((frame) => getPixel(frame, 0, 0)[0])).toEqual([0, 3]);
});

it('clears the histogram after an edit', async () => {
  const buildDotScene = (x) => ({
    ...SMALL_SCENE,
    project: buildProject({moves: [buildDotMove({x, y: 0})]}),
  });
  const {frames} = startLiveRender(buildDotScene(0));
  await jest.advanceTimersByTimeAsync(200);
  frames.length = 0;

  liveRender.start(buildDotScene(0.5));
  await advanceUntil(() => frames.length >= 6);

  const centerPixels = frames.map((frame) => getPixel(frame, 20, 30));
  expect(centerPixels).toEqual(Array(6).fill([0, 0, 0, 255]));
});

it.each([
  ['low', 200e3],
  ['med', 1e6],
  ['high', 4e6],
])('runs at the rate of the quality %s', async (liveQuality, expectedRate) => {
  const {sendRequest, countAddedSamples} = startLiveRender({
    ...LARGE_SCENE,
    liveQuality,
  });
  await jest.advanceTimersByTimeAsync(500);
  sendRequest.mockClear();

  await jest.advanceTimersByTimeAsync((1000 * 5e6) / expectedRate);

  expect(Math.abs(countAddedSamples() / 5e6 - 1)).toBeLessThan(0.25);
});

it('does not converge within 5 s of an edit', async () => {
  const {onStatusChange} = startLiveRender(SMALL_SCENE);

  await jest.advanceTimersByTimeAsync(5000);

  expect(onStatusChange).not.toHaveBeenCalled();
});

it('reports convergence', async () => {
  const {onStatusChange} = startLiveRender(SMALL_SCENE);

  await jest.advanceTimersByTimeAsync(10000);

  expect(onStatusChange).toHaveBeenLastCalledWith({
    phase: 'converged',
    coverage: 'normal',
  });
});

it('converges although the system clock is set back', async () => {
  const {onStatusChange} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);

  jest.setSystemTime(Date.now() - 3600e3);
  await jest.advanceTimersByTimeAsync(10000);

  expect(onStatusChange).toHaveBeenLastCalledWith({
    phase: 'converged',
    coverage: 'normal',
  });
});

it('sends no request once it has converged', async () => {
  const {sendRequest} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(10000);
  sendRequest.mockClear();

  await jest.advanceTimersByTimeAsync(60000);

  expect(sendRequest).not.toHaveBeenCalled();
});

it('renders nothing while it is paused, even after an edit', async () => {
  const {sendRequest} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);
  liveRender.pause();
  sendRequest.mockClear();

  await jest.advanceTimersByTimeAsync(10000);
  liveRender.start(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(10000);

  expect(sendRequest.mock.calls.map(([{type}]) => type)).toEqual([
    'closeSession',
  ]);
});

it('continues without a new draft when it is resumed', async () => {
  const {getRequests} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);
  liveRender.pause();

  liveRender.resume();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getRequests('renderFrameSync')).toHaveLength(1);
});

it('frees its histogram when it is stopped', async () => {
  const {getRequests} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);
  const [request] = getRequests('measureExposure');

  liveRender.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(() => handleRequest(request)).toThrow('has no histogram');
});

it('reports a failed worker', async () => {
  const {onStatusChange, sendRequest} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);

  sendRequest.mockRejectedValueOnce(new Error('Out of memory'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(onStatusChange).toHaveBeenLastCalledWith({
    phase: 'failed',
    coverage: 'normal',
  });
});

it('renders the latest edit although the draft of an earlier one failed', async () => {
  const {frames, sendRequest} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(0);
  sendRequest.mockRejectedValueOnce(new Error('Out of memory'));

  liveRender.start(SMALL_SCENE);
  liveRender.start({
    ...SMALL_SCENE,
    project: buildProject({background: '#030000'}),
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(getPixel(frames.at(-1), 0, 0)).toEqual([3, 0, 0, 255]);
});

describe.each([
  ['slow', 'smaller', 50, -1],
  ['fast', 'larger', 2, 1],
])('on a %s device, requests get %s', (_, __, durationMs, expectedSign) => {
  it('for the drafts of a drag', async () => {
    const {getRequests} = startLiveRender(SMALL_SCENE, durationMs);

    for (let index = 0; index < 2; index++) {
      liveRender.start(SMALL_SCENE);
      await jest.advanceTimersByTimeAsync(0);
    }

    const sampleCounts = getRequests('renderFrameSync').map(
      ({options}) => options.sampleCount,
    );
    expect(Math.sign(sampleCounts.at(-1) - sampleCounts[0])).toBe(expectedSign);
  });

  it('for the batches of a refinement', async () => {
    const {frames, getRequests} = startLiveRender(
      {...LARGE_SCENE, liveQuality: 'low'},
      durationMs,
    );

    await advanceUntil(() => frames.length >= 3);

    const sampleCounts = getRequests('addBatch')
      .slice(-5)
      .map(({batch}) => batch.sampleCount);
    // A batch has whole rounds of 512 samples.
    const firstSampleCount = 512 * Math.ceil(INITIAL_SAMPLE_COUNT / 512);
    expect(Math.sign(Math.max(...sampleCounts) - firstSampleCount)).toBe(
      expectedSign,
    );
  });
});
