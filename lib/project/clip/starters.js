import {LENS_ID} from '../limits';
import {
  createChange,
  getClipTargets,
  hasVisibleEffect,
  listProperties,
} from './changes';

/**
 * The clip of a project that has none yet.
 * @type {import('../types').Clip}
 */
export const DEFAULT_CLIP = {
  changes: [],
  durationSec: 4,
  fps: 24,
  format: 'mp4',
  size: '720x720',
  quality: 'good',
  loopMode: 'restart',
};

/**
 * @typedef {object} Starter A clip of one change that loops seamlessly.
 * @property {import('../types').Change} change
 * @property {import('../types').Clip['loopMode']} loopMode
 */

const STARTER_LOOP_MODES = {
  rotation: 'restart',
  direction: 'restart',
  size: 'alternate',
  bendAmount: 'alternate',
};

/** The heaviest Move sets the overall shape, so animating a light one keeps the picture in view. */
function listTargetIdsByWeight(project) {
  const moveIds = [...project.moves]
    .sort((first, second) => first.weight - second.weight)
    .map(({id}) => id);
  return getClipTargets(project).has(LENS_ID) ? [...moveIds, LENS_ID] : moveIds;
}

/**
 * @param {import('../types').Project} project
 * @returns {Starter[]} At most one for each parameter, and only those that show on `project`.
 */
export function listStarters(project) {
  const properties = listTargetIdsByWeight(project)
    .flatMap((targetId) => listProperties(project, targetId))
    .filter((property) => hasVisibleEffect(project, property));
  return Object.entries(STARTER_LOOP_MODES).flatMap(([param, loopMode]) => {
    const property = properties.find((candidate) => candidate.param === param);
    return property ? {change: createChange(project, property), loopMode} : [];
  });
}
