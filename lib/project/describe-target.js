import {getBendDefinition} from '../engine/bends';
import {compileTransform, getBends} from '../engine/transform';
import {
  getAxisVector,
  getDeterminant,
  getMeanAxisLength,
  getOrigin,
} from '../math/affine';
import {
  convertToDegrees,
  convertToRadians,
  roundToDecimals,
  TAU,
} from '../math/scalar';
import {getAngle, getLength} from '../math/vector';
import {getAxisAngle} from './affine-edits';
import {joinPhrases} from './describe-project';

/** Smaller differences from the identity are not mentioned. */
const TOLERANCE = 0.01;

/** Axes whose lengths differ by more than this fraction of their mean count as stretched. */
const STRETCH_THRESHOLD = 0.04;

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

/** A summary has the first two of these that apply. */
const VERB_PRIORITY = [
  'bends',
  'gathers',
  'flattens',
  'shrinks',
  'grows',
  'flips',
  'turns',
  'slides',
  'slants',
  'stretches',
];

/** @typedef {{verb: string, detail: string, isSize?: boolean}} Effect Reads as "verb the image detail". */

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
      isSize: true,
    }
  );
}

function describeStretch(affine) {
  const [xLength, yLength] = ['x', 'y'].map((axis) =>
    getLength(getAxisVector(affine, axis)),
  );
  const isStretched =
    Math.abs(xLength - yLength) > STRETCH_THRESHOLD * getMeanAxisLength(affine);
  return isStretched && {verb: 'stretches', detail: 'one way'};
}

function describeShear(affine) {
  const angle = getAxisAngle(affine, 'y') - getAxisAngle(affine, 'x');
  const degrees = Math.round(
    convertToDegrees(Math.asin(Math.abs(Math.cos(angle)))),
  );
  return degrees !== 0 && {verb: 'slants', detail: `by ${degrees}°`};
}

/** Describes what `affine` does besides translating. */
function describeLinearPart(affine) {
  const size = getMeanAxisLength(affine);
  if (size < TOLERANCE / 2) {
    return [{verb: 'gathers', detail: 'into one spot'}];
  }
  if (Math.abs(getDeterminant(affine)) < TOLERANCE * size ** 2) {
    return [{verb: 'flattens', detail: 'into a line'}];
  }
  return [
    describeOrientation,
    describeSize,
    describeStretch,
    describeShear,
  ].map((describeEffect) => describeEffect(affine));
}

function describeTranslation(affine, cameraRotation) {
  const origin = getOrigin(affine);
  const turnCount = (getAngle(origin) + convertToRadians(cameraRotation)) / TAU;
  const directionIndex =
    Math.round(turnCount * DIRECTIONS.length) % DIRECTIONS.length;
  return (
    getLength(origin) > TOLERANCE && {
      verb: 'slides',
      detail: DIRECTIONS.at(directionIndex),
    }
  );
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

/** Returns the `Effect`s of `target` up to its bends, and those of a post affine after them. */
function listEffects(target, cameraRotation) {
  const describeAffine = (affine) =>
    [
      ...describeLinearPart(affine),
      describeTranslation(affine, cameraRotation),
    ].filter(Boolean);
  // Without nonlinear bends, `affine` includes the linear amounts and the post affine.
  const {affine, post, isAffine} = compileTransform(target);
  const postEffects = post ? describeAffine(post) : [];
  // If the post affine sets the size of the result, the size before the bends would mislead.
  const isResizedAfterBends = post && describeSize(post);
  const effects = [
    ...describeAffine(affine).filter(
      ({isSize}) => !(isSize && isResizedAfterBends),
    ),
    !isAffine && describeBends(target),
  ].filter(Boolean);
  return effects.length > 0 ? [effects, postEffects] : [postEffects, []];
}

function formatEffects(effects, subject, object) {
  const phrases = effects.map(
    ({verb, detail}, index) =>
      `${verb} ${index === 0 ? object : 'it'} ${detail}`,
  );
  return phrases.length > 0 ? `${subject} ${joinPhrases(phrases)}.` : '';
}

/**
 * Says in the user's words what a Move or the Lens does, from its numbers.
 * @param {import('./targets').Target} target
 * @param {number} [cameraRotation] Degrees, so that directions are those on screen.
 * @returns {{summary: string, sentence: string}} A `summary` such as "turns and shrinks", and a
 *   `sentence` with the values.
 */
export function describeTarget(target, cameraRotation = 0) {
  const [effects, postEffects] = listEffects(target, cameraRotation);
  if (effects.length === 0) {
    return {
      summary: 'keeps still',
      sentence: 'It leaves every point where it is.',
    };
  }
  // Bends rescale their input, so the size before them says nothing about the result.
  const isBent = effects.some(({verb}) => verb === 'bends');
  const summaryEffects = [
    ...effects.filter(({isSize}) => !(isSize && isBent)),
    ...postEffects,
  ];
  const verbs = [...new Set(summaryEffects.map(({verb}) => verb))];
  const mainVerbs = VERB_PRIORITY.filter((verb) => verbs.includes(verb)).slice(
    0,
    2,
  );
  return {
    summary: joinPhrases(verbs.filter((verb) => mainVerbs.includes(verb))),
    sentence:
      formatEffects(effects, 'It', 'the picture') +
      formatEffects(postEffects, ' Then it', 'the result'),
  };
}

/**
 * @param {number} probability
 * @returns {string} A whole percentage, which is 0% or 100% only if `probability` is exactly so.
 */
export function formatProbability(probability) {
  const percentage = roundToDecimals(100 * probability, 6);
  if (percentage > 0 && percentage < 0.5) {
    return '<1%';
  }
  return percentage >= 99.5 && percentage < 100
    ? '>99%'
    : `${Math.round(percentage)}%`;
}
