import {waitForDuration} from '../../lib/cancellation';
import {INITIAL_SAMPLE_COUNT} from '../../lib/renderer/request-size';
import {handleRequest} from '../../lib/workers/handle-request';
import {buildDotMove, buildProject} from '../../test/builders/project';
import {getPixel} from '../../test/drivers/frame-metrics';
import {
  advanceUntil,
  editScene,
  LARGE_SCENE,
  SMALL_SCENE,
  startLiveRender,
} from '../../test/drivers/live-render';

beforeEach(() => jest.useFakeTimers());

it('first shows a draft at a reduced resolution', async () => {
  const {frames} = startLiveRender(LARGE_SCENE);

  await jest.advanceTimersByTimeAsync(0);

  expect(frames[0].width).toBeLessThan(200);
});

it('raises the resolution in steps to that of the view', async () => {
  const {frames} = startLiveRender(LARGE_SCENE);

  await jest.advanceTimersByTimeAsync(1000);

  expect(frames.slice(1, 4).map((frame) => frame.width)).toEqual([
    300, 600, 600,
  ]);
});

it('does not follow a draft at full resolution with a noisier frame', async () => {
  const {frames, getRequests} = startLiveRender(SMALL_SCENE);

  await advanceUntil(() => frames.length >= 2);

  const [draftRequest] = getRequests('renderFrameSync');
  expect(frames[1].sampleCount).toBeGreaterThan(
    draftRequest.options.sampleCount,
  );
});

it('skips the edits that a later one replaced', async () => {
  const {frames, liveRender} = startLiveRender(SMALL_SCENE);

  for (const background of ['#010000', '#020000', '#030000']) {
    liveRender.start({...SMALL_SCENE, project: buildProject({background})});
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(frames.map((frame) => getPixel(frame, 0, 0)[0])).toEqual([3]);
});

it('renders the drafts of a drag on every worker', async () => {
  const {sendRequest, getRequests, liveRender} = startLiveRender(SMALL_SCENE);
  sendRequest.mockReturnValue(new Promise(() => {}));

  for (const symmetry of [2, 3, 4, 5]) {
    liveRender.start(editScene(SMALL_SCENE, {symmetry}));
    await jest.advanceTimersByTimeAsync(16);
  }

  expect(getRequests('renderFrameSync')).toHaveLength(2);
});

it('drops a draft that arrives after that of a later edit', async () => {
  const {frames, sendRequest, liveRender} = startLiveRender(SMALL_SCENE);
  sendRequest.mockImplementationOnce(async (request) => {
    await waitForDuration(50);
    return handleRequest(request);
  });
  await jest.advanceTimersByTimeAsync(16);

  liveRender.start(editScene(SMALL_SCENE, {symmetry: 2}));
  await jest.advanceTimersByTimeAsync(50);

  expect(frames.map(({scene}) => scene.project.symmetry)).toEqual([2]);
});

it('holds background requests until the first refined frame', async () => {
  const {frames, workerPool} = startLiveRender(SMALL_SCENE);

  const frameCount = workerPool.background
    .sendRequest({type: 'loadModules'})
    .then(() => frames.length);
  await advanceUntil(() => frames.length >= 3);

  expect(await frameCount).toBe(2);
});

it('clears the histogram after an edit', async () => {
  const buildDotScene = (x) => ({
    ...SMALL_SCENE,
    project: buildProject({moves: [buildDotMove({x, y: 0})]}),
  });
  const {frames, hasConverged, liveRender} = startLiveRender(buildDotScene(0));
  await jest.advanceTimersByTimeAsync(200);
  frames.length = 0;

  liveRender.start(buildDotScene(0.5));
  await advanceUntil(hasConverged);

  const centerPixels = frames.map((frame) => getPixel(frame, 20, 30));
  expect(new Set(centerPixels.map(String))).toEqual(new Set(['0,0,0,255']));
});

it.each([
  ['low', 200e3],
  ['med', 1e6],
  ['high', 4e6],
])('runs at the rate of the quality %s', async (liveQuality, expectedRate) => {
  const {sendRequest, getRequests} = startLiveRender({
    ...LARGE_SCENE,
    liveQuality,
  });
  await jest.advanceTimersByTimeAsync(500);
  sendRequest.mockClear();

  await jest.advanceTimersByTimeAsync((1000 * 5e6) / expectedRate);

  const sampleCount = getRequests('addBatch').reduce(
    (sum, {batch}) => sum + batch.image.sampleCount,
    0,
  );
  expect(Math.abs(sampleCount / 5e6 - 1)).toBeLessThan(0.25);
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

it('stops a noisy image within 30 s', async () => {
  const {hasConverged} = startLiveRender({
    ...editScene(LARGE_SCENE, {
      moves: SMALL_SCENE.project.moves.map((move) => ({
        ...move,
        opacity: 0.01,
      })),
    }),
    liveQuality: 'low',
  });

  await advanceUntil(hasConverged);

  expect(performance.now()).toBeGreaterThan(20000);
  expect(performance.now()).toBeLessThan(30000);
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
  const {sendRequest, liveRender} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);
  liveRender.pause();
  sendRequest.mockClear();

  await jest.advanceTimersByTimeAsync(10000);
  liveRender.start(editScene(SMALL_SCENE, {symmetry: 2}));
  await jest.advanceTimersByTimeAsync(10000);

  expect(sendRequest.mock.calls.map(([{type}]) => type)).toEqual([
    'closeSession',
  ]);
});

it('continues without a new draft when it is resumed', async () => {
  const {getRequests, liveRender} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);
  liveRender.pause();

  liveRender.resume();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getRequests('renderFrameSync')).toHaveLength(1);
});

it('frees its histogram when it is stopped', async () => {
  const {getRequests, liveRender} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(1000);
  const [request] = getRequests('addBatch');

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
  const {frames, sendRequest, liveRender} = startLiveRender(SMALL_SCENE);
  await jest.advanceTimersByTimeAsync(0);
  sendRequest.mockImplementationOnce(async () => {
    await waitForDuration(50);
    throw new Error('Out of memory');
  });

  liveRender.start(editScene(SMALL_SCENE, {symmetry: 2}));
  await jest.advanceTimersByTimeAsync(16);
  liveRender.start(editScene(SMALL_SCENE, {background: '#030000'}));
  await jest.advanceTimersByTimeAsync(50);

  expect(getPixel(frames.at(-1), 0, 0)).toEqual([3, 0, 0, 255]);
});

describe.each([
  ['slow', 'smaller', 120, -1],
  ['fast', 'larger', 2, 1],
])('on a %s device, requests get %s', (_, __, durationMs, expectedSign) => {
  it('for the drafts of a drag', async () => {
    const {getRequests, liveRender} = startLiveRender(SMALL_SCENE, durationMs);

    for (const symmetry of [2, 3]) {
      liveRender.start(editScene(SMALL_SCENE, {symmetry}));
      await jest.advanceTimersByTimeAsync(durationMs);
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
      .map(({batch}) => batch.image.sampleCount);
    // A batch has whole rounds of 512 samples.
    const firstSampleCount = 512 * Math.ceil(INITIAL_SAMPLE_COUNT / 512);
    expect(Math.sign(Math.max(...sampleCounts) - firstSampleCount)).toBe(
      expectedSign,
    );
  });
});
