import {createBend, getBendDefinition} from '../../../engine/bends';
import {isSummedBend} from '../../../engine/transform';
import {clampToRange} from '../../../math/scalar';
import {sumValues} from '../../../math/statistics';
import {findAnimatedBend} from '../../clip';
import {LIMITS} from '../../limits';
import {getDamping} from './damping';

/** Bends that distort an image smoothly. The others mostly blur or shatter it when mixed in. */
const SMOOTH_BEND_TYPES = [
  'auger',
  'bipolar',
  'bubble',
  'bwraps',
  'cosine',
  'curl',
  'curve',
  'cylinder',
  'diamond',
  'disc',
  'elliptic',
  'escher',
  'ex',
  'exponential',
  'eyefish',
  'flux',
  'handkerchief',
  'heart',
  'hemisphere',
  'horseshoe',
  'lazysusan',
  'loonie',
  'mobius',
  'pdj',
  'polar',
  'popcorn2',
  'scry',
  'sin',
  'sinusoidal',
  'spherical',
  'swirl',
  'tanh',
  'unpolar',
  'waves2',
  'whorl',
];

/** The largest changes at magnitude 1. */
const MAX_PARAMETER_RANGE_FRACTION = 0.12;
const MAX_NEW_BEND_FRACTION = 0.7;
const MAX_EXTRA_MOVE_PROBABILITY = 0.6;
const MAX_REPLACEMENT_PROBABILITY = 0.6;

function mutateParameter(
  value,
  {min, max, isInteger},
  magnitude,
  {sampleBoolean, sampleNumber, sampleSign},
) {
  // An imported value can lie outside the slider's range.
  const range = {min: Math.min(min, value), max: Math.max(max, value)};
  if (isInteger) {
    const step = sampleBoolean(magnitude) ? sampleSign() : 0;
    // Integer parameters are divisors, so a step to 0 is discarded.
    return clampToRange(value + step, range) || value;
  }
  const maxChange = magnitude * MAX_PARAMETER_RANGE_FRACTION * (max - min);
  return clampToRange(value + sampleNumber(-maxChange, maxChange), range);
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

/** Gives a new bend `fraction` of the total amount, so that the Move keeps about its size. */
function mixInBend(bends, type, fraction) {
  const totalAmount = sumValues(
    bends.filter(isSummedBend).map(({amount}) => Math.abs(amount)),
  );
  const amount = clampToRange(fraction * (totalAmount || 1), LIMITS.bendAmount);
  return [
    ...bends.map((bend) =>
      isSummedBend(bend)
        ? {...bend, amount: (1 - fraction) * bend.amount}
        : bend,
    ),
    {...createBend(type), amount},
  ];
}

/** A Move without a summed bend is linear, which a new summed bend must not undo. */
function addImplicitLinearBend(bends) {
  return bends.some(isSummedBend) || bends.length === LIMITS.bendCount.max
    ? bends
    : [...bends, createBend('linear')];
}

function mutateMoveBends(move, clip, magnitude, randomSource) {
  const {sampleBoolean, pickRandomItem, sampleNumber} = randomSource;
  const bends = addImplicitLinearBend(move.bends).map((bend) =>
    mutateParameters(bend, magnitude, randomSource),
  );
  const newType = pickRandomItem(
    SMOOTH_BEND_TYPES.filter(
      (type) => !bends.some((bend) => bend.type === type),
    ),
  );
  const isFull = bends.length === LIMITS.bendCount.max;
  if (!isFull && !sampleBoolean(magnitude * MAX_REPLACEMENT_PROBABILITY)) {
    return mixInBend(
      bends,
      newType,
      magnitude * MAX_NEW_BEND_FRACTION * sampleNumber(0.5, 1),
    );
  }
  const animatedBends = (clip?.changes ?? [])
    .filter(
      ({targetId, param}) => targetId === move.id && param === 'bendAmount',
    )
    .map((change) => findAnimatedBend({bends}, change));
  const [replacedBend] = bends
    .filter((bend) => isSummedBend(bend) && !animatedBends.includes(bend))
    .sort((first, second) => Math.abs(first.amount) - Math.abs(second.amount));
  return bends.map((bend) =>
    bend === replacedBend
      ? {...createBend(newType), amount: bend.amount}
      : bend,
  );
}

/**
 * In at least one Move, changes the parameters of the bends and adds or replaces one summed bend. A
 * bend that the clip animates is never replaced.
 * @type {import('../mutate-project').Mutation}
 */
export function mutateBends({moves, clip}, magnitude, randomSource) {
  const {sampleBoolean, pickRandomItem} = randomSource;
  const requiredMove = pickRandomItem(moves);
  return {
    moves: moves.map((move) => {
      if (
        move !== requiredMove &&
        !sampleBoolean(magnitude * MAX_EXTRA_MOVE_PROBABILITY)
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
