import {throwIfCancelled, waitForDuration} from '../../cancellation';
import {createDraftRenderer} from './draft';
import {createRefinement} from './refinement';
import {classifyChange, isSameImage, isSharperFrame} from './scene-change';

/** A gesture is at rest after this long without a new scene. */
const REST_DELAY_MS = 150;

/** The durations of the cross-fade to a frame. A draft's spans several drafts of a drag. */
const BLEND_MS = {draft: 90, preview: 40, refined: 250};

/**
 * @typedef {object} LiveScene
 * @property {import('../../project/types').Project} project
 * @property {import('../../engine/camera').Size} size The size of the sharpest frame, in pixels.
 * @property {'low' | 'med' | 'high'} liveQuality
 * @property {boolean} [isTransparent]
 */

/**
 * @typedef {object} RenderedFrame
 * @property {import('../../service-types').Frame} frame
 * @property {number} sampleCount
 * @property {import('../../engine/coverage').Coverage} [coverage]
 */

/** @typedef {RenderedFrame & {scene: LiveScene, blendMs: number}} LiveFrame */

/**
 * @typedef {object} LiveStatus
 * @property {'accumulating' | 'converged' | 'failed'} phase
 * @property {import('../../engine/coverage').Coverage} coverage The coverage of the last refined
 *   frame.
 */

/**
 * @typedef {object} LiveRender
 * @property {(scene: LiveScene) => void} start Shows `scene`; the latest call wins.
 * @property {() => void} pause Suspends all work. A scene that is started meanwhile waits.
 * @property {() => void} resume
 * @property {() => void} stop Ends all work and frees the histogram.
 */

/** @type {LiveStatus} */
export const INITIAL_LIVE_STATUS = {phase: 'accumulating', coverage: 'normal'};

/**
 * Keeps a view up to date with an edited project. Each scene first gets a quick frame: a preview
 * from the histogram after a change of tone, and otherwise a draft. Once the edits rest, it
 * sharpens until it has converged. Nothing is rendered while the camera or the viewport moves.
 * @param {import('../../workers/worker-pool').WorkerPool} workerPool
 * @param {object} listeners
 * @param {(liveFrame: LiveFrame) => void} listeners.onFrame
 * @param {(liveFrame: LiveFrame | null) => void} listeners.onRetainedFrame Receives a frame of an
 *   earlier view, to be shown over those of `onFrame`, and `null` once they are as sharp.
 * @param {(status: LiveStatus) => void} listeners.onStatusChange
 * @returns {LiveRender}
 */
export function createLiveRender(
  workerPool,
  {onFrame, onRetainedFrame, onStatusChange},
) {
  const renderDraft = createDraftRenderer(workerPool);
  let status = INITIAL_LIVE_STATUS;
  let isPaused = false;
  let latestScene = null;
  let refinement = null;
  let displayedFrame = null;
  let retainedFrame = null;
  let jobController = null;
  let jobCount = 0;
  let displayedJobIndex = 0;

  function updateStatus(changes) {
    const next = {...status, ...changes};
    if (next.phase !== status.phase || next.coverage !== status.coverage) {
      status = next;
      onStatusChange(status);
    }
  }

  function setRetainedFrame(liveFrame) {
    if (liveFrame !== retainedFrame) {
      retainedFrame = liveFrame;
      onRetainedFrame(liveFrame);
    }
  }

  /** The frame of a replaced scene is shown too, unless that of a later job arrived first. */
  function showFrame(liveFrame, jobIndex) {
    if (jobIndex < displayedJobIndex) {
      return;
    }
    displayedJobIndex = jobIndex;
    displayedFrame = liveFrame;
    onFrame(liveFrame);
    if (retainedFrame && !isSharperFrame(retainedFrame, liveFrame)) {
      setRetainedFrame(null);
    }
  }

  function closeRefinement() {
    refinement?.close();
    refinement = null;
  }

  async function renderQuickFrame(scene, signal) {
    if (refinement?.canReadPreview()) {
      return {
        ...(await refinement.readPreview(scene, signal)),
        blendMs: BLEND_MS.preview,
      };
    }
    if (isSameImage(displayedFrame?.scene, scene)) {
      setRetainedFrame(retainedFrame ?? displayedFrame);
      await waitForDuration(REST_DELAY_MS, signal);
    }
    return {...(await renderDraft(scene, signal)), blendMs: BLEND_MS.draft};
  }

  async function renderScene(scene, signal) {
    const jobIndex = jobCount++;
    const resumeBackground = workerPool.suspendBackground();
    try {
      if (
        !refinement ||
        classifyChange(displayedFrame.scene, scene) !== 'none'
      ) {
        showFrame(
          {...(await renderQuickFrame(scene, signal)), scene},
          jobIndex,
        );
      }
      await waitForDuration(REST_DELAY_MS, signal);
      // Background requests wait for the first refined frame only while a draft is on display.
      if (refinement || retainedFrame) {
        resumeBackground();
      }
      refinement ??= createRefinement(
        workerPool,
        scene,
        displayedFrame.sampleCount,
      );
      await refinement.refineScene(scene, signal, (result) => {
        resumeBackground();
        updateStatus({coverage: result.coverage});
        showFrame({...result, scene, blendMs: BLEND_MS.refined}, jobIndex);
      });
      throwIfCancelled(signal);
      setRetainedFrame(null);
      updateStatus({phase: 'converged'});
    } catch {
      if (!signal.aborted) {
        closeRefinement();
        updateStatus({phase: 'failed'});
      }
    } finally {
      resumeBackground();
    }
  }

  function restartJob() {
    jobController?.abort();
    if (latestScene && !isPaused && status.phase === 'accumulating') {
      jobController = new AbortController();
      renderScene(latestScene, jobController.signal);
    }
  }

  return {
    start(scene) {
      const change = classifyChange(latestScene, scene);
      if (change === 'none' && status.phase !== 'failed') {
        return;
      }
      if (['view', 'samples'].includes(change)) {
        closeRefinement();
      }
      latestScene = {...scene};
      updateStatus({phase: 'accumulating'});
      restartJob();
    },
    pause() {
      isPaused = true;
      restartJob();
    },
    resume() {
      isPaused = false;
      restartJob();
    },
    stop() {
      latestScene = null;
      displayedJobIndex = jobCount;
      closeRefinement();
      restartJob();
    },
  };
}
