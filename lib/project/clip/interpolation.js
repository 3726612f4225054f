import {interpolateLinear, roundToDecimals} from '../../math/scalar';
import {LENS_ID} from '../limits';
import {FULL_TURN, PARAM_DEFINITIONS} from './change-params';
import {hasProperty} from './changes';

/** @typedef {import('../types').Project} Project */

/**
 * @param {{durationSec: number, fps: number}} clip
 * @returns {number}
 */
export function getFrameCount({durationSec, fps}) {
  return Math.round(durationSec * fps);
}

function isCyclicChange({param, from, to}) {
  return PARAM_DEFINITIONS[param].isAngle
    ? roundToDecimals(to - from, 6) % FULL_TURN === 0
    : from === to;
}

/** Returns how far the changes have advanced at `frameIndex`, from 0 to 1. */
function getFrameFraction(clip, frameIndex) {
  const frameCount = getFrameCount(clip);
  if (clip.loopMode === 'alternate') {
    const turnIndex = Math.floor(frameCount / 2);
    return frameIndex <= turnIndex
      ? frameIndex / turnIndex
      : (frameCount - frameIndex) / (frameCount - turnIndex);
  }
  // The end of a cyclic clip is the first frame of its next loop, so it is not shown twice.
  const isCyclic = clip.changes.every(isCyclicChange);
  return frameIndex / (isCyclic ? frameCount : frameCount - 1);
}

/** Each change adds its difference from the project's value, so changes of one parameter sum. */
function applyChanges(target, changes, fraction) {
  const orderedChanges = Object.keys(PARAM_DEFINITIONS).flatMap((param) =>
    changes.filter((change) => change.param === param),
  );
  return orderedChanges.reduce((result, {param, from, to, bendType}) => {
    const {getValue, createFields} = PARAM_DEFINITIONS[param];
    const offset = getValue(result, bendType) - getValue(target, bendType);
    const value = interpolateLinear(from, to, fraction) + offset;
    return {...result, ...createFields(result, value, bendType)};
  }, target);
}

/**
 * @param {Project} project Its `clip` is not null.
 * @param {number} frameIndex
 * @returns {Project} The still project of that frame. Changes of missing properties are skipped.
 */
export function getFrameProject(project, frameIndex) {
  const changes = project.clip.changes.filter((change) =>
    hasProperty(project, change),
  );
  const fraction = getFrameFraction({...project.clip, changes}, frameIndex);
  const animateTarget = (target, targetId) =>
    applyChanges(
      target,
      changes.filter((change) => change.targetId === targetId),
      fraction,
    );
  return {
    ...project,
    moves: project.moves.map((move) => animateTarget(move, move.id)),
    lens: animateTarget(project.lens, LENS_ID),
    clip: null,
  };
}
