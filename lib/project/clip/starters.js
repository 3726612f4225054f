import {createChange, hasVisibleEffect, listProperties} from './changes';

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

const hasNonlinearBend = ({bends}) => bends.some(({type}) => type !== 'linear');

/**
 * Sorts nonlinear Moves first, by descending weight, because they change the whole image. Linear
 * Moves follow by ascending weight: a frequent one compounds a change until the clip flickers.
 */
function rankMoves(moves) {
  const getScore = (move) =>
    hasNonlinearBend(move) ? move.weight : -move.weight;
  return [...moves].sort((first, second) => getScore(second) - getScore(first));
}

/**
 * @param {import('../types').Project} project
 * @returns {Starter[]} At most one for each parameter, and only those that show on `project`.
 */
export function listStarters(project) {
  const properties = rankMoves(project.moves)
    .flatMap(({id}) => listProperties(project, id))
    .filter((property) => hasVisibleEffect(project, property));
  return Object.entries(STARTER_LOOP_MODES).flatMap(([param, loopMode]) => {
    const property = properties.find((candidate) => candidate.param === param);
    return property ? {change: createChange(project, property), loopMode} : [];
  });
}
