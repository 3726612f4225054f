import {createBend, getBendDefinition} from '../../../engine/bends';
import {clampToRange} from '../../../engine/math';
import {isSummedBend} from '../../../engine/transform';
import {findAnimatedBend} from '../../clip';
import {LIMITS} from '../../limits';
import {getDamping} from './damping';

/** Bends that distort a picture smoothly. The others mostly blur or shatter it when mixed in. */
const SMOOTH_BEND_TYPES = [
  'bipolar',
  'bubble',
  'cosine',
  'curl',
  'cylinder',
  'diamond',
  'disc',
  'elliptic',
  'escher',
  'ex',
  'exponential',
  'eyefish',
  'handkerchief',
  'heart',
  'horseshoe',
  'mobius',
  'pdj',
  'polar',
  'scry',
  'sinusoidal',
  'spherical',
  'swirl',
  'waves2',
];

/** The largest changes at magnitude 1. */
const MAX_PARAMETER_RANGE_SHARE = 0.12;
const MAX_NEW_BEND_SHARE = 0.7;
const MAX_EXTRA_MOVE_PROBABILITY = 0.6;
const MAX_REPLACEMENT_PROBABILITY = 0.6;

function mutateParameter(
  value,
  {min, max, isInteger},
  magnitude,
  {drawBoolean, drawNumber, drawSign},
) {
  // An imported value can lie outside the slider's range.
  const range = {min: Math.min(min, value), max: Math.max(max, value)};
  if (isInteger) {
    const step = drawBoolean(magnitude) ? drawSign() : 0;
    // Integer parameters are divisors, so a step to 0 is discarded.
    return clampToRange(value + step, range) || value;
  }
  const maxChange = magnitude * MAX_PARAMETER_RANGE_SHARE * (max - min);
  return clampToRange(value + drawNumber(-maxChange, maxChange), range);
}

function mutateParameters(bend, magnitude, randomSource) {
  const entries = getBendDefinition(bend.type).parameters.map((parameter) => [
    parameter.name,
    mutateParameter(
      bend.params[parameter.name],
      parameter,
      magnitude,
      randomSource,
    ),
  ]);
  return {...bend, params: Object.fromEntries(entries)};
}

/** Gives a new bend `share` of the total amount, so that the Move keeps about its size. */
function mixInBend(bends, type, share) {
  const totalAmount = bends
    .filter(isSummedBend)
    .reduce((sum, bend) => sum + Math.abs(bend.amount), 0);
  const amount = clampToRange(share * (totalAmount || 1), LIMITS.bendAmount);
  return [
    ...bends.map((bend) =>
      isSummedBend(bend) ? {...bend, amount: (1 - share) * bend.amount} : bend,
    ),
    {...createBend(type), amount},
  ];
}

function mutateMoveBends(move, clip, magnitude, randomSource) {
  const {drawBoolean, drawItem, drawNumber} = randomSource;
  const bends =
    move.bends.length === 0
      ? [createBend('linear')]
      : move.bends.map((bend) =>
          mutateParameters(bend, magnitude, randomSource),
        );
  const newType = drawItem(
    SMOOTH_BEND_TYPES.filter(
      (type) => !bends.some((bend) => bend.type === type),
    ),
  );
  const isFull = bends.length === LIMITS.bendCount.max;
  if (!isFull && !drawBoolean(magnitude * MAX_REPLACEMENT_PROBABILITY)) {
    return mixInBend(
      bends,
      newType,
      magnitude * MAX_NEW_BEND_SHARE * drawNumber(0.5, 1),
    );
  }
  const animatedBends = (clip?.changes ?? [])
    .filter(
      ({targetId, param}) => targetId === move.id && param === 'bendAmount',
    )
    .map(({bendType}) => findAnimatedBend({bends}, bendType));
  const [replacedBend] = bends
    .filter((bend) => !animatedBends.includes(bend))
    .sort((first, second) => Math.abs(first.amount) - Math.abs(second.amount));
  return bends.map((bend) =>
    bend === replacedBend
      ? {...createBend(newType), amount: bend.amount}
      : bend,
  );
}

/**
 * In at least one Move, changes the parameters of the bends and adds or replaces one bend. A bend
 * that the clip animates is never replaced.
 * @type {import('../mutate-project').Mutation}
 */
export function mutateBends({moves, clip}, magnitude, randomSource) {
  const {drawBoolean, drawItem} = randomSource;
  const requiredMove = drawItem(moves);
  return {
    moves: moves.map((move) => {
      if (
        move !== requiredMove &&
        !drawBoolean(magnitude * MAX_EXTRA_MOVE_PROBABILITY)
      ) {
        return move;
      }
      const dampedMagnitude = magnitude * getDamping(move, moves);
      return {
        ...move,
        bends: mutateMoveBends(move, clip, dampedMagnitude, randomSource),
      };
    }),
  };
}
