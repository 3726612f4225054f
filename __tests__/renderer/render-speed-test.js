import {discardingClipEncoder} from '../../lib/exporter/discarding-encoder';
import {
  compensatePasses,
  measureOutputSpeed,
} from '../../lib/exporter/measure-output';
import {planOutput} from '../../lib/exporter/output-plan';
import {createRenderer} from '../../lib/renderer';
import {estimateDuration} from '../../lib/renderer/measure-render-speed';
import {createWorkerPool} from '../../lib/workers/worker-pool';
import {buildClipProject} from '../../test/builders/clip';
import {buildProject} from '../../test/builders/project';
import {
  createInProcessPool,
  createInProcessWorker,
} from '../../test/fakes/in-process-worker';

/** Replaces the clock with one that advances only by the work in the replies of the pool. */
function createSimulatedPool() {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time);
  const worker = createInProcessWorker();
  async function sendRequest(request) {
    const reply = await worker.sendRequest(request);
    const encodedLength = (request.pixels ?? request.indices)?.length ?? 0;
    time +=
      (reply?.iterationCount ?? 0) / 1000 +
      (reply?.pixels?.length ?? 0) / 500 +
      encodedLength / 200;
    return reply;
  }
  return createWorkerPool(() => ({...worker, sendRequest}), 1);
}

it.each([
  ['an image', 'image', 'mp4'],
  ['a time-lapse', 'timeLapse', 'mp4'],
  ['an MP4', 'clip', 'mp4'],
  ['a GIF', 'clip', 'gif'],
])('predicts the simulated duration of %s', async (_, outputType, format) => {
  const workerPool = createSimulatedPool();
  const project = buildClipProject({format});
  const request = {
    outputType,
    project,
    width: 64,
    height: 64,
    passes: 20,
    durationSec: 10,
  };
  const {workload, renderOutput} = planOutput(request);
  await renderOutput(workerPool, project, {
    ...request,
    clipEncoder: discardingClipEncoder,
    writeBytes() {},
    onPreview() {},
  });
  const expectedMs = performance.now();

  const speed = await measureOutputSpeed(createRenderer(workerPool), request);

  expect(estimateDuration(workload, speed) / expectedMs).toBeCloseTo(1, 1);
});

describe('compensatePasses', () => {
  const renderer = createRenderer(createInProcessPool());

  async function getPasses(outputType, project) {
    const request = {outputType, project, width: 100, height: 100, passes: 100};
    return (await compensatePasses(renderer, request)).passes;
  }

  it.each([
    ['a fitted view', {cx: 0, cy: 0, zoom: 0.85}, 100],
    ['an empty view, up to the cap', {cx: 50, cy: 0, zoom: 1}, 800],
  ])('gives %s its passes', async (_, camera, expected) => {
    expect(await getPasses('image', buildProject({camera}))).toBe(expected);
  });

  it('adds passes for a clip that zooms in', async () => {
    const changes = [{targetId: 'camera', param: 'zoom', from: 1, to: 8}];

    expect(
      await getPasses('clip', buildClipProject({changes})),
    ).toBeGreaterThan(200);
  });
});
