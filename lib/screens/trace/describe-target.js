import {getBendDefinition} from '../../engine/bends';
import {getBends} from '../../engine/transform';
import {
  getAxisVector,
  getDeterminant,
  getMeanAxisLength,
  getOrigin,
} from '../../math/affine';
import {convertToDegrees, TAU} from '../../math/scalar';
import {getAngle, getLength} from '../../math/vector';
import {getAxisAngle} from '../../project/affine-edits';

/** Smaller differences from the identity are not mentioned. */
const TOLERANCE = 0.01;

/** Axes whose lengths differ by more than this fraction of their mean count as stretched. */
const STRETCH_THRESHOLD = 0.15;

/** Clockwise from the x axis. */
const DIRECTIONS = [
  'to the right',
  'down and right',
  'down',
  'down and left',
  'to the left',
  'up and left',
  'up',
  'up and right',
];

/** @typedef {{verb: string, detail: string}} Effect Reads as "verb the image detail". */

function describeOrientation(affine) {
  if (getDeterminant(affine) < 0) {
    return {verb: 'flips', detail: 'over'};
  }
  const degrees = Math.round(convertToDegrees(getAxisAngle(affine, 'x')));
  const direction = degrees > 0 ? 'clockwise' : 'counterclockwise';
  return (
    degrees !== 0 && {
      verb: 'turns',
      detail: `${Math.abs(degrees)}° ${direction}`,
    }
  );
}

function describeSize(affine) {
  const size = getMeanAxisLength(affine);
  return (
    Math.abs(size - 1) > TOLERANCE && {
      verb: size < 1 ? 'shrinks' : 'grows',
      detail: `to ${Math.round(100 * size)}%`,
    }
  );
}

function describeStretch(affine) {
  const difference =
    getLength(getAxisVector(affine, 'x')) -
    getLength(getAxisVector(affine, 'y'));
  const isStretched =
    Math.abs(difference) > STRETCH_THRESHOLD * getMeanAxisLength(affine);
  return (
    isStretched && {
      verb: 'stretches',
      detail: `along the ${difference > 0 ? 'x' : 'y'} arrow`,
    }
  );
}

function describeTranslation(affine) {
  const origin = getOrigin(affine);
  const directionIndex =
    Math.round((getAngle(origin) / TAU + 1) * DIRECTIONS.length) %
    DIRECTIONS.length;
  return (
    getLength(origin) > TOLERANCE && {
      verb: 'slides',
      detail: DIRECTIONS[directionIndex],
    }
  );
}

/** Joins `phrases` as "a, b and c". */
function joinPhrases(phrases) {
  return [phrases.slice(0, -1).join(', '), ...phrases.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}

function describeBends(target) {
  const labels = getBends(target)
    .filter(
      ({type, amount}) => amount !== 0 && (type !== 'linear' || amount !== 1),
    )
    .map(({type}) => getBendDefinition(type).label);
  return (
    labels.length > 0 && {verb: 'bends', detail: `with ${joinPhrases(labels)}`}
  );
}

/**
 * Says in the user's words what a Move or the Lens does, from its numbers.
 * @param {import('../../project/targets').Target} target
 * @returns {{summary: string, sentence: string}} Such as "turns and shrinks", and the details.
 */
export function describeTarget(target) {
  /** @type {Effect[]} */
  const effects = [
    describeOrientation,
    describeSize,
    describeStretch,
    describeTranslation,
    describeBends,
  ]
    .map((describeEffect) => describeEffect(target))
    .filter(Boolean);
  if (effects.length === 0) {
    return {
      summary: 'keeps still',
      sentence: 'It leaves every point where it is.',
    };
  }
  const verbs = effects.map(({verb}) => verb);
  const phrases = effects.map(
    ({verb, detail}, index) =>
      `${verb} ${index === 0 ? 'the picture' : 'it'} ${detail}`,
  );
  return {
    summary: joinPhrases(
      verbs.length > 2 ? [verbs[0], verbs[verbs.length - 1]] : verbs,
    ),
    sentence: `It ${joinPhrases(phrases)}.`,
  };
}
