import {setImmediate} from 'node:timers/promises';

import {createClipEncoder} from '../../lib/exporter/clip-encoder';
import {renderClip} from '../../lib/renderer/render-clip';
import {renderImage} from '../../lib/renderer/render-image';
import {renderTimeLapse} from '../../lib/renderer/render-time-lapse';
import {createWorkerPool} from '../../lib/workers/worker-pool';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {buildClipProject} from '../../test/builders/clip';
import {createInProcessWorker} from '../../test/fakes/in-process-worker';
import {createRecordingMp4Encoder} from '../../test/fakes/recording-mp4-encoder';

const JOBS = {
  image: {renderOutput: renderImage, format: 'mp4'},
  'time-lapse': {renderOutput: renderTimeLapse, format: 'mp4'},
  GIF: {renderOutput: renderClip, format: 'gif'},
  MP4: {renderOutput: renderClip, format: 'mp4'},
};

/** Creates a pool that calls `onRequest` before each request, and tracks what its workers hold. */
function createObservedPool(onRequest) {
  const sessionIdSets = [];
  let pendingCount = 0;

  function createWorker() {
    const worker = createInProcessWorker();
    const sessionIds = new Set();
    sessionIdSets.push(sessionIds);
    return {
      async sendRequest(request) {
        onRequest(request);
        if (request.type === 'closeSession') {
          sessionIds.delete(request.sessionId);
        } else if ('sessionId' in request) {
          sessionIds.add(request.sessionId);
        }
        pendingCount++;
        return worker.sendRequest(request).finally(() => pendingCount--);
      },
      terminate: () => sessionIds.clear(),
    };
  }

  return {
    workerPool: createWorkerPool(createWorker, 2),
    getOpenSessionIds: () => sessionIdSets.flatMap((ids) => [...ids]),
    async waitUntilIdle() {
      do {
        await setImmediate();
      } while (pendingCount > 0);
    },
  };
}

/** Starts a job, and calls `interruptJob` with its controller and pool at the first request of `requestType`. */
function startJob(jobName, requestType, interruptJob) {
  const {renderOutput, format} = JOBS[jobName];
  const fileSystem = createMemoryFileSystem();
  const mp4Encoder = createRecordingMp4Encoder(fileSystem);
  const outputPath = `${fileSystem.cachesDirectory}/output`;
  const controller = new AbortController();
  const interruptOnce = jest.fn().mockImplementationOnce(interruptJob);
  const pool = createObservedPool(
    ({type}) =>
      type === requestType && interruptOnce(controller, pool.workerPool),
  );
  const result = renderOutput(pool.workerPool, buildClipProject({format}), {
    width: 16,
    height: 16,
    passes: 30,
    durationSec: 10,
    signal: controller.signal,
    outputPath,
    clipEncoder: createClipEncoder({fileSystem, mp4Encoder}),
    writeBytes: (bytes) => fileSystem.appendBytes(outputPath, bytes),
  }).then(() => fileSystem.readBytes(outputPath));
  return {...pool, result};
}

describe.each([
  ['image', 'createHistogram'],
  ['image', 'sampleBatch'],
  ['image', 'addBatch'],
  ['image', 'extractRows'],
  ['image', 'compressPngRows'],
  ['time-lapse', 'addBatch'],
  ['time-lapse', 'renderRows'],
  ['GIF', 'sampleIntoHistogram'],
  ['GIF', 'createGifPalette'],
  ['GIF', 'encodeGifFrame'],
  ['MP4', 'sampleIntoHistogram'],
  ['MP4', 'startRead'],
])('the %s job at the request %s', (jobName, requestType) => {
  const cancelJob = (controller) => controller.abort();
  const failWorker = () => {
    throw new Error('Out of memory');
  };

  describe.each([
    ['a cancellation', cancelJob, {code: 'CANCELLED'}],
    ['a worker failure', failWorker, {message: 'Out of memory'}],
  ])('after %s', (_, interruptJob, expectedError) => {
    let job;
    let error;

    beforeAll(async () => {
      job = startJob(jobName, requestType, interruptJob);
      error = await job.result.catch((reason) => reason);
      await job.waitUntilIdle();
    });

    it('rejects with that cause', () => {
      expect(error).toMatchObject(expectedError);
    });

    it('leaves no session open', () => {
      expect(job.getOpenSessionIds()).toEqual([]);
    });
  });
});

describe.each([
  ['image', 'addBatch'],
  ['GIF', 'mapToGifPalette'],
])('the %s job, paused at the request %s', (jobName, requestType) => {
  async function startPausedJob() {
    let job;
    await new Promise((resolve) => {
      job = startJob(jobName, requestType, (_, workerPool) =>
        resolve(workerPool.pause()),
      );
    });
    await job.waitUntilIdle();
    return job;
  }

  it('leaves the workers idle without finishing', async () => {
    const {result} = await startPausedJob();

    expect(await Promise.race([result, setImmediate('pending')])).toBe(
      'pending',
    );
  });

  it('writes the bytes of an uninterrupted job once it is resumed', async () => {
    const expectedBytes = await startJob(jobName, requestType, () => {}).result;
    const {workerPool, result} = await startPausedJob();

    workerPool.resume();

    expect(await result).toEqual(expectedBytes);
  });
});
