import {createCodedError} from '../../lib/errors';
import {createSimilarity} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {renderClip} from '../../lib/renderer/render-clip';
import {createWorkerPool} from '../../lib/workers/worker-pool';
import {buildClipProject, FULL_ROTATION} from '../../test/builders/clip';
import {
  measureDifference,
  measureSteps,
  recordFrames,
  setUpEncoder,
} from '../../test/drivers/clip-frames';
import {
  createInProcessPool,
  createInProcessWorker,
} from '../../test/fakes/in-process-worker';

describe('renderClip', () => {
  it('loops a full rotation with no jump and no doubled frame', async () => {
    const frames = await recordFrames(renderClip, buildClipProject());

    const [loopStep, ...steps] = measureSteps(frames);
    expect(loopStep).toBeGreaterThan(0.8 * Math.min(...steps));
    expect(loopStep).toBeLessThan(1.2 * Math.max(...steps));
  });

  it('has fps frames for each second', async () => {
    const project = buildClipProject({durationSec: 1, fps: 24});

    expect(await recordFrames(renderClip, project)).toHaveLength(24);
  });

  it('takes the same number of samples for each frame', async () => {
    const {options} = setUpEncoder();
    const worker = createInProcessWorker();
    const sampleCountsBySessionId = {};
    async function sendRequest(request) {
      const reply = await worker.sendRequest(request);
      if (reply?.stream) {
        sampleCountsBySessionId[request.sessionId] = reply.stream.sampleCount;
      }
      return reply;
    }
    const workerPool = createWorkerPool(() => ({...worker, sendRequest}), 2);

    await renderClip(workerPool, buildClipProject(), options);

    expect(Object.values(sampleCountsBySessionId)).toEqual(
      Array(15).fill(48 * 48 * 4),
    );
  });

  it('renders one frame on each worker at a time', async () => {
    const {options} = setUpEncoder();
    const worker = createInProcessWorker();
    const openSessionIds = new Set();
    let maxSessionCount = 0;
    function sendRequest(request) {
      if (request.type === 'createHistogram') {
        openSessionIds.add(request.sessionId);
      } else if (request.type === 'closeSession') {
        openSessionIds.delete(request.sessionId);
      }
      maxSessionCount = Math.max(maxSessionCount, openSessionIds.size);
      return worker.sendRequest(request);
    }
    const workerPool = createWorkerPool(() => ({...worker, sendRequest}), 4);

    await renderClip(workerPool, buildClipProject({format: 'mp4'}), options);

    expect(maxSessionCount).toBe(4);
  });

  it('does not flicker when the start equals the end', async () => {
    const project = buildClipProject({
      changes: [{...FULL_ROTATION, from: 30, to: 30}],
    });

    const frames = await recordFrames(renderClip, project);

    expect(measureSteps(frames)).toEqual(Array(15).fill(0));
  });

  it('keeps the noise of its frames while a weight changes', async () => {
    const moves = [-0.5, 0.5].flatMap((c) =>
      [-0.5, 0.5].map((f) => createMove({id: `move ${c} ${f}`, c, f})),
    );
    const change = {targetId: moves[0].id, param: 'weight', from: 1, to: 1.1};
    const project = buildClipProject({changes: [change]}, {moves});

    const frames = await recordFrames(renderClip, project);

    const [wholeChange, ...steps] = measureSteps(frames);
    expect(Math.max(...steps)).toBeLessThan(wholeChange / 3);
  });

  it('keeps the brightness of a still part while another part condenses to a dot', async () => {
    const buildCloud = (id, x) =>
      createMove({
        id,
        bends: [{type: 'blur', amount: 0.4}],
        post: createSimilarity({x}),
      });
    const project = buildClipProject(
      {changes: [{targetId: 'left', param: 'bendAmount', from: 0.4, to: 0}]},
      {
        moves: [buildCloud('left', -0.5), buildCloud('right', 0.5)],
        brightness: 0.8,
      },
    );

    const frames = await recordFrames(renderClip, project);

    const rightSums = frames.map(({pixels}) =>
      pixels
        .filter((_, index) => index % 4 < 3 && (index / 4) % 48 >= 30)
        .reduce((sum, value) => sum + value, 0),
    );
    expect(Math.min(...rightSums) / Math.max(...rightSums)).toBeGreaterThan(
      0.97,
    );
  });

  it('gives the same frames in the same order with 1 worker and with 4', async () => {
    const project = buildClipProject();

    const serialFrames = await recordFrames(renderClip, project, {
      workerCount: 1,
    });
    const parallelFrames = await recordFrames(renderClip, project, {
      workerCount: 4,
    });

    const differences = serialFrames.map((frame, index) =>
      measureDifference(frame, parallelFrames[index]),
    );
    expect(differences).toEqual(Array(15).fill(0));
  });

  describe('cancelled after its first frame', () => {
    const {mp4Encoder, options} = setUpEncoder();

    beforeAll(() => {
      const controller = new AbortController();
      return Promise.allSettled([
        renderClip(createInProcessPool(), buildClipProject(), {
          ...options,
          signal: controller.signal,
          onPreview: () => controller.abort(),
        }),
      ]);
    });

    it('appends no further frame', () => {
      expect(mp4Encoder.frames).toHaveLength(1);
    });

    it('releases the encoder', () => {
      expect(mp4Encoder.cancelEncoding).toHaveBeenCalledTimes(1);
    });
  });

  it('rejects with the error of an interrupted encoder', async () => {
    const {mp4Encoder, options} = setUpEncoder();
    const error = createCodedError('ENCODER_INTERRUPTED', 'Codec reclaimed');
    mp4Encoder.appendFrame.mockRejectedValueOnce(error);

    const job = renderClip(createInProcessPool(), buildClipProject(), options);

    await expect(job).rejects.toBe(error);
  });

  it('starts an MP4 only after the previous one has released the encoder', async () => {
    const {mp4Encoder, options} = setUpEncoder();
    const workerPool = createInProcessPool();
    const controller = new AbortController();
    const cancelledOptions = {
      ...options,
      signal: controller.signal,
      onPreview: () => controller.abort(),
    };

    await Promise.allSettled([
      renderClip(workerPool, buildClipProject(), cancelledOptions),
      renderClip(workerPool, buildClipProject(), options),
    ]);

    const [cancelOrder] = mp4Encoder.cancelEncoding.mock.invocationCallOrder;
    const [, startOrder] = mp4Encoder.startEncoding.mock.invocationCallOrder;
    expect(startOrder).toBeGreaterThan(cancelOrder);
  });
});

describe('the clip encoder', () => {
  it('holds no more than the frame being written and `concurrency` others', async () => {
    const {options} = setUpEncoder();
    const frame = {width: 2, height: 2, pixels: new Uint8ClampedArray(16)};
    const getFrame = jest.fn(async () => frame);
    const bufferedCounts = [];

    await options.clipEncoder.encodeClip(
      {width: 2, height: 2, fps: 30, frameCount: 600, concurrency: 4, getFrame},
      {
        format: 'mp4',
        outputPath: options.outputPath,
        workerPool: createInProcessPool(),
        onFrame: (_, index) =>
          bufferedCounts.push(getFrame.mock.calls.length - index),
        onEncoding() {},
      },
    );

    expect(Math.max(...bufferedCounts)).toBeLessThanOrEqual(5);
  });
});
