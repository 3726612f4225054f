import {
  clampToRange,
  interpolateLinear,
  roundToDecimals,
} from '../../math/scalar';
import {CAMERA_ID, COLORS_ID, LENS_ID} from '../limits';
import {PARAM_DEFINITIONS} from './change-params';
import {hasProperty, rebaseChange} from './changes';

/** @typedef {import('../types').Project} Project */

/**
 * @param {{durationSec: number, fps: number}} clip
 * @returns {number}
 */
export function getFrameCount({durationSec, fps}) {
  return Math.round(durationSec * fps);
}

/**
 * @param {import('../types').Change} change
 * @returns {boolean} Whether `from` and `to` give the same image.
 */
export function isCyclicChange({param, from, to}) {
  const {period} = PARAM_DEFINITIONS[param];
  return period ? roundToDecimals(to - from, 6) % period === 0 : from === to;
}

/**
 * @param {import('../types').Clip} clip
 * @param {import('../types').Change} change
 * @returns {boolean} Whether `change` reaches `to` halfway through `clip` and then returns.
 */
export function isAlternating({loopMode}, change) {
  return (
    loopMode === 'alternate' ||
    (loopMode === 'seamless' && !isCyclicChange(change))
  );
}

/** Returns how far `change` has advanced at `frameIndex`, from 0 to 1. */
function getChangeFraction(clip, change, frameIndex) {
  const {changes, loopMode} = clip;
  const frameCount = getFrameCount(clip);
  if (isAlternating(clip, change)) {
    const turnIndex = Math.floor(frameCount / 2);
    return frameIndex <= turnIndex
      ? frameIndex / turnIndex
      : (frameCount - frameIndex) / (frameCount - turnIndex);
  }
  // The end of a cyclic clip is the first frame of its next loop, so it is not shown twice.
  const isCyclic = loopMode === 'seamless' || changes.every(isCyclicChange);
  return frameIndex / (isCyclic ? frameCount : frameCount - 1);
}

function interpolateChange({param, from, to}, fraction) {
  const {isLogarithmic, range} = PARAM_DEFINITIONS[param];
  if (!isLogarithmic) {
    return interpolateLinear(from, to, fraction);
  }
  const [start, end] = [from, to].map((value) => clampToRange(value, range));
  return start * (end / start) ** fraction;
}

/** Each change adds its difference from the project's value, so changes of one parameter sum. */
function applyChanges(target, changes, getFraction) {
  const orderedChanges = Object.keys(PARAM_DEFINITIONS).flatMap((param) =>
    changes.filter((change) => change.param === param),
  );
  return orderedChanges.reduce((result, change) => {
    const {getValue, createFields} = PARAM_DEFINITIONS[change.param];
    const offset = getValue(result, change) - getValue(target, change);
    const value = interpolateChange(change, getFraction(change)) + offset;
    return {...result, ...createFields(result, value, change)};
  }, target);
}

/**
 * @param {Project} project Its `clip` is not null.
 * @param {number} frameIndex
 * @returns {Project} The still project of that frame. Changes of missing properties are skipped.
 */
export function getFrameProject(project, frameIndex) {
  const changes = project.clip.changes
    .filter((change) => hasProperty(project, change))
    .map((change) => rebaseChange(project, change));
  const clip = {...project.clip, changes};
  const animateTarget = (target, targetId) =>
    applyChanges(
      target,
      changes.filter((change) => change.targetId === targetId),
      (change) => getChangeFraction(clip, change, frameIndex),
    );
  return {
    ...animateTarget(project, COLORS_ID),
    moves: project.moves.map((move) => animateTarget(move, move.id)),
    lens: animateTarget(project.lens, LENS_ID),
    camera: animateTarget(project.camera, CAMERA_ID),
    clip: null,
  };
}

/**
 * @param {Project} project Its `clip` is not null.
 * @param {number} count At least 2. An odd count includes the frame where a change turns back.
 * @returns {Project[]} The still projects of `count` frames, spaced evenly from first to last.
 */
export function sampleFrameProjects(project, count) {
  const lastIndex = getFrameCount(project.clip) - 1;
  return Array.from({length: count}, (_, index) =>
    getFrameProject(project, Math.round((index * lastIndex) / (count - 1))),
  );
}
