import {createCodedError} from '../../lib/errors';
import {createClipEncoder} from '../../lib/exporter/clip-encoder';
import {createSimilarity} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {renderClip} from '../../lib/renderer/render-clip';
import {
  fitVideoSize,
  renderTimeLapse,
} from '../../lib/renderer/render-time-lapse';
import {createWorkerPool} from '../../lib/workers/worker-pool';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {buildClipProject, FULL_ROTATION} from '../../test/builders/clip';
import {buildProject} from '../../test/builders/project';
import {renderProject} from '../../test/drivers/render-project';
import {
  createInProcessPool,
  createInProcessWorker,
} from '../../test/fakes/in-process-worker';
import {createRecordingMp4Encoder} from '../../test/fakes/recording-mp4-encoder';

const SIZE = {width: 48, height: 48};

function setUpEncoder() {
  const fileSystem = createMemoryFileSystem();
  const mp4Encoder = createRecordingMp4Encoder(fileSystem);
  const options = {
    ...SIZE,
    passes: 4,
    clipEncoder: createClipEncoder({fileSystem, mp4Encoder}),
    outputPath: `${fileSystem.cachesDirectory}/clip`,
  };
  return {mp4Encoder, options};
}

async function recordFrames(
  renderJob,
  project,
  {workerCount, ...overrides} = {},
) {
  const {mp4Encoder, options} = setUpEncoder();
  await renderJob(createInProcessPool(workerCount), project, {
    ...options,
    ...overrides,
  });
  return mp4Encoder.frames;
}

const measureDifference = (first, second) =>
  first.pixels.reduce(
    (sum, value, index) => sum + Math.abs(value - second.pixels[index]),
    0,
  );

/** The first step is the one from the last frame back to the first. */
const measureSteps = (frames) =>
  frames.map((frame, index) => measureDifference(frame, frames.at(index - 1)));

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

  it('does not flicker when the start equals the end', async () => {
    const project = buildClipProject({
      changes: [{...FULL_ROTATION, from: 30, to: 30}],
    });

    const frames = await recordFrames(renderClip, project);

    expect(measureSteps(frames)).toEqual(Array(15).fill(0));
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

describe('renderTimeLapse', () => {
  const project = buildProject({background: '#102030'});
  const options = {width: 64, height: 64, passes: 60};
  let frames;

  beforeAll(async () => {
    frames = await recordFrames(renderTimeLapse, project, {
      ...options,
      durationSec: 10,
    });
  });

  it('has 30 frames for each second', () => {
    expect(frames).toHaveLength(300);
  });

  it('starts with only the background', () => {
    expect(new Set(frames[0].pixels)).toEqual(new Set([0x10, 0x20, 0x30, 255]));
  });

  it('ends on the pixels of the still image', async () => {
    const image = await renderProject(project, options);

    expect(measureDifference(frames.at(-1), image)).toBe(0);
  });

  it('repeats no frame of a symmetric image at 322×402', async () => {
    const symmetricFrames = await recordFrames(
      renderTimeLapse,
      buildProject({symmetry: 12}),
      {width: 322, height: 402, passes: 15, durationSec: 10},
    );

    const repeatedFrames = symmetricFrames.filter((frame, index) =>
      Buffer.from(frame.pixels.buffer).equals(
        Buffer.from(symmetricFrames.at(index - 1).pixels.buffer),
      ),
    );

    expect(repeatedFrames.length).toBe(0);
  });

  it('fades in without a flash', () => {
    const totalDifference = measureDifference(frames[0], frames.at(-1));

    expect(Math.max(...measureSteps(frames).slice(1))).toBeLessThan(
      totalDifference / 5,
    );
  });

  it('is recognizable after 2 s', () => {
    const totalDifference = measureDifference(frames[0], frames.at(-1));

    expect(measureDifference(frames[60], frames.at(-1))).toBeLessThan(
      totalDifference,
    );
  });

  it('gains detail in every second', () => {
    const errors = [2, 3, 4, 5, 6, 7, 8, 9].map((timeSec) =>
      measureDifference(frames[30 * timeSec], frames.at(-1)),
    );

    expect(errors).toEqual([...errors].sort((first, second) => second - first));
    expect(errors.at(-1)).toBeGreaterThan(0);
  });
});

describe('fitVideoSize', () => {
  it.each([
    [1080, 1350, 1080, 1350],
    [3840, 2160, 1920, 1080],
    [1170, 2532, 888, 1920],
    [1001, 777, 1002, 778],
    [8192, 16, 1920, 128],
  ])('turns %d×%d into %d×%d', (width, height, videoWidth, videoHeight) => {
    expect(fitVideoSize({width, height})).toEqual({
      width: videoWidth,
      height: videoHeight,
    });
  });
});
