import {interpolateLinear, roundToDecimals} from '../../math/scalar';
import {CAMERA_ID, COLORS_ID} from '../limits';
import {createChange, hasEffect, listProperties} from './changes';
import {isCyclicChange} from './interpolation';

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

/** The parameters that have a starter, which is a ready-made change. */
export const STARTER_PARAMS = [
  'zoom',
  'paletteShift',
  'rotation',
  'cameraRotation',
  'size',
  'bendAmount',
  'direction',
];

/** Bounds the frames that are rendered to choose one starter. */
const MAX_PROPERTY_COUNT = 3;

/** The fraction of its default range that a change covers if the whole range fails. */
const REDUCED_RANGE_FRACTION = 1 / 3;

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

function reduceRange(change) {
  const to = interpolateLinear(change.from, change.to, REDUCED_RANGE_FRACTION);
  return {...change, to: roundToDecimals(to, 4)};
}

/**
 * @param {import('../types').Project} project
 * @param {string} param One of `STARTER_PARAMS`.
 * @returns {import('../types').Change[]} The changes that can be its starter, the most likely first.
 */
export function listStarterCandidates(project, param) {
  const moveIds = rankMoves(project.moves).map(({id}) => id);
  const changes = [CAMERA_ID, COLORS_ID, ...moveIds]
    .flatMap((targetId) => listProperties(project, targetId))
    .filter((property) => property.param === param)
    .filter((property) => hasEffect(project, property))
    .slice(0, MAX_PROPERTY_COUNT)
    .map((property) => createChange(project, property));
  return [
    ...changes,
    ...changes.filter((change) => !isCyclicChange(change)).map(reduceRange),
  ];
}
