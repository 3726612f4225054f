import {createLiveRender} from '../../lib/renderer/live';
import {handleRequest} from '../../lib/workers/handle-request';
import {createWorkerPool} from '../../lib/workers/worker-pool';
import {buildProject} from '../builders/project';
import {deliverMessage} from '../fakes/in-process-worker';

/** A scene whose draft already has the full resolution. */
export const SMALL_SCENE = {
  project: buildProject(),
  size: {width: 40, height: 60},
  liveQuality: 'low',
};

/** A scene that sharpens through several resolutions. */
export const LARGE_SCENE = {
  ...SMALL_SCENE,
  size: {width: 600, height: 800},
  liveQuality: 'high',
};

/** Returns `scene` with the project `fields` replaced. */
export const editScene = (scene, fields) => ({
  ...scene,
  project: {...scene.project, ...fields},
});

/**
 * Starts a live render of `scene` on two workers that report `durationMs`, but take no time on
 * Jest's fake clock. Each of the returned `frames` also has its `sampleCount` and `scene`.
 */
export function startLiveRender(scene, durationMs = 0) {
  const frames = [];
  const onStatusChange = jest.fn();
  const onRetainedFrame = jest.fn();
  const sendRequest = jest.fn(async (request) =>
    deliverMessage({...handleRequest(deliverMessage(request)), durationMs}),
  );
  const workerPool = createWorkerPool(() => ({sendRequest, terminate() {}}), 2);
  const liveRender = createLiveRender(workerPool, {
    onFrame: ({frame, ...fields}) => frames.push({...frame, ...fields}),
    onRetainedFrame,
    onStatusChange,
  });
  liveRender.start(scene);
  return {
    liveRender,
    workerPool,
    frames,
    onRetainedFrame,
    onStatusChange,
    sendRequest,
    getRequests: (type) =>
      sendRequest.mock.calls.flat().filter((request) => request.type === type),
    hasConverged: () => onStatusChange.mock.lastCall?.[0].phase === 'converged',
  };
}

/** Advances Jest's fake clock until `isDone` returns true, for at most a minute. */
export async function advanceUntil(isDone) {
  const endTime = performance.now() + 60000;
  while (!isDone()) {
    if (performance.now() >= endTime) {
      throw new Error('isDone is still false after 60 s of fake time');
    }
    await jest.advanceTimersByTimeAsync(10);
  }
}
