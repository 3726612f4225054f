import tinycolor from 'tinycolor2';

import {
  DEFAULT_CLIP,
  getFrameProject,
  listStarterCandidates,
  STARTER_PARAMS,
} from '../project/clip';
import {renderFrame} from './render-frame';

const FRAME_OPTIONS = {width: 24, height: 24, passes: 16};

/**
 * Frames of the 96 of `DEFAULT_CLIP`: two adjacent pairs, then two others. Their spacing is uneven,
 * so that a symmetric image does not look the same in all of them.
 */
const FRAME_INDICES = [0, 1, 43, 44, 19, 71];

/** A smaller `distance` is easy to miss, which a starter must not be. */
const MIN_STARTER_DISTANCE = 0.15;

/** A step between adjacent frames flickers if it exceeds both this and half of `distance`. */
const MAX_STEP_DISTANCE = 0.35;

/** A frame with less of the first frame's content has scattered or collapsed. */
const MIN_CONTENT_FRACTION = 0.45;

/** @typedef {import('../project/types').Change} Change */

/** Sums the absolute differences of all channels. A shorter `otherPixels` is repeated. */
function sumDifferences(pixels, otherPixels) {
  let sum = 0;
  for (let index = 0; index < pixels.length; index++) {
    sum += Math.abs(pixels[index] - otherPixels[index % otherPixels.length]);
  }
  return sum;
}

/**
 * Renders a few tiny frames of a loop of `change`, and compares them.
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {Change} change
 * @param {AbortSignal} [signal]
 * @returns {Promise<{distance: number, isSteady: boolean}>} `distance` is the largest difference from
 *   the first frame, relative to a frame's content, which is its difference from the background.
 *   `isSteady` is false if the image flickers or fades away.
 */
export async function measureMotion(workerPool, project, change, signal) {
  const clip = {...DEFAULT_CLIP, changes: [change], loopMode: 'seamless'};
  const {r, g, b} = tinycolor(project.background).toRgb();
  const frames = [];
  for (const frameIndex of FRAME_INDICES) {
    const {pixels} = await renderFrame(
      workerPool,
      getFrameProject({...project, clip}, frameIndex),
      {...FRAME_OPTIONS, signal},
    );
    frames.push({pixels, content: sumDifferences(pixels, [r, g, b, 255])});
  }
  const getDistance = (first, second) =>
    sumDifferences(first.pixels, second.pixels) /
    Math.max(first.content, second.content, 1);
  const distance = Math.max(
    ...frames.map((frame) => getDistance(frames[0], frame)),
  );
  const stepDistance = Math.max(
    getDistance(frames[0], frames[1]),
    getDistance(frames[2], frames[3]),
  );
  const minContent = MIN_CONTENT_FRACTION * frames[0].content;
  return {
    distance,
    isSteady:
      stepDistance <= Math.max(MAX_STEP_DISTANCE, distance / 2) &&
      frames.every(({content}) => content >= minContent),
  };
}

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {AbortSignal} [signal]
 * @returns {Promise<Change[]>} For each of `STARTER_PARAMS`, the first candidate, if there is one,
 *   that moves the image clearly and steadily.
 */
export async function findStarters(workerPool, project, signal) {
  async function findStarter(param) {
    for (const change of listStarterCandidates(project, param)) {
      const motion = await measureMotion(workerPool, project, change, signal);
      if (motion.isSteady && motion.distance >= MIN_STARTER_DISTANCE) {
        return change;
      }
    }
    return null;
  }
  return (await Promise.all(STARTER_PARAMS.map(findStarter))).filter(Boolean);
}
