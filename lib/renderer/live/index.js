import {createPauseController, waitForDuration} from '../../cancellation';
import {createDraftRenderer} from './draft';
import {refineScene} from './refinement';

/** Refinement starts after this long without an edit, so that a drag has the workers to itself. */
const REFINEMENT_DELAY_MS = 80;

/**
 * @typedef {object} LiveScene
 * @property {import('../../project/types').Project} project
 * @property {import('../../engine/camera').Size} size The size of the view, in physical pixels.
 * @property {'low' | 'med' | 'high'} liveQuality
 * @property {boolean} [isTransparent]
 */

/**
 * @typedef {object} LiveStatus
 * @property {'accumulating' | 'converged' | 'failed'} phase
 * @property {'normal' | 'empty' | 'collapsed'} coverage
 */

/**
 * @typedef {object} LiveRender
 * @property {(scene: LiveScene) => void} start Restarts with `scene`; the latest call wins.
 * @property {() => void} pause Suspends all work. A scene that is started meanwhile waits.
 * @property {() => void} resume
 * @property {() => void} stop Ends all work and frees the histogram.
 */

/** @type {LiveStatus} */
export const INITIAL_LIVE_STATUS = {phase: 'accumulating', coverage: 'normal'};

/**
 * Keeps a view up to date with an edited project. Each scene first gets a draft, which one worker
 * renders within a display frame, and then sharpens on all workers until it has converged.
 * @param {import('../../workers/worker-pool').WorkerPool} workerPool
 * @param {object} listeners
 * @param {(image: LiveImage) => void} listeners.onFrame
 * @param {(status: LiveStatus) => void} listeners.onStatusChange
 * @returns {LiveRender}
 */
export function createLiveRender(workerPool, {onFrame, onStatusChange}) {
  const {renderDraft, resetDrafts} = createDraftRenderer(workerPool);
  const pauseController = createPauseController();
  let status = INITIAL_LIVE_STATUS;
  let latestScene = null;
  let draftedScene = null;
  let isDrafting = false;
  let refinementController = null;

  function updateStatus(changes) {
    const next = {...status, ...changes};
    if (next.phase !== status.phase || next.coverage !== status.coverage) {
      status = next;
      onStatusChange(status);
    }
  }

  function showRefinedResult({frame, coverage}) {
    resetDrafts();
    updateStatus({coverage});
    onFrame({frame, scene: latestScene, blendMs: 0});
  }

  async function runRefinement(scene, draft) {
    refinementController = new AbortController();
    const {signal} = refinementController;
    try {
      await waitForDuration(REFINEMENT_DELAY_MS, signal);
      await pauseController.waitUntilResumed(signal);
      await refineScene(workerPool, scene, {
        draft,
        signal,
        pauseController,
        onResult: showRefinedResult,
      });
      updateStatus({phase: 'converged'});
    } catch {
      if (!signal.aborted) {
        updateStatus({phase: 'failed'});
      }
    }
  }

  /** The draft of a replaced scene is shown too, because a drag replaces every scene. */
  async function runDraft(scene) {
    try {
      const draft = await renderDraft(scene);
      if (latestScene) {
        onFrame({frame: draft.frame, scene, blendMs: 0});
      }
      if (scene === latestScene) {
        runRefinement(scene, draft);
      }
    } catch {
      if (scene === latestScene) {
        updateStatus({phase: 'failed'});
      }
    }
  }

  const needsDraft = () =>
    latestScene && latestScene !== draftedScene && !pauseController.isPaused();

  /** Renders one draft at a time, until a draft shows the latest scene. */
  async function runDrafts() {
    if (isDrafting) {
      return;
    }
    isDrafting = true;
    while (needsDraft()) {
      draftedScene = latestScene;
      await runDraft(draftedScene);
    }
    isDrafting = false;
  }

  function stop() {
    latestScene = null;
    refinementController?.abort();
  }

  return {
    start(scene) {
      stop();
      latestScene = {...scene};
      updateStatus({phase: 'accumulating'});
      runDrafts();
    },
    pause: pauseController.pause,
    resume() {
      pauseController.resume();
      runDrafts();
    },
    stop,
  };
}
