import {formatNumber} from '../../components';
import {getBendDefinition} from '../../engine/bends';
import {getBends} from '../../engine/transform';
import {roundToDecimals} from '../../math/scalar';
import {
  hasProperty,
  hasVisibleEffect,
  PARAM_DEFINITIONS,
} from '../../project/clip';
import {LENS_ID} from '../../project/limits';
import {findTarget} from '../../project/targets';

/** The user's words for each parameter. */
export const PARAM_TEXTS = {
  rotation: {label: 'Rotation', description: 'Turns the frame where it stands'},
  direction: {
    label: 'Direction',
    description: 'Swings the frame around the center',
  },
  positionX: {
    label: 'Position x',
    description: 'Slides the frame left or right',
  },
  positionY: {label: 'Position y', description: 'Slides the frame up or down'},
  size: {label: 'Size', description: 'Grows or shrinks the frame'},
  weight: {label: 'Weight', description: 'Changes how often the Move is used'},
  bendAmount: {
    label: 'Bend amount',
    description: 'Strengthens or weakens the bend',
  },
};

/**
 * @param {import('../../project/clip/changes').Property} property
 * @returns {string} Such as "Rotation" or "Swirl amount".
 */
export function getPropertyLabel({param, bendType}) {
  const bendDefinition = param === 'bendAmount' && getBendDefinition(bendType);
  return bendDefinition
    ? `${bendDefinition.label} amount`
    : PARAM_TEXTS[param].label;
}

/**
 * @param {import('../../project/targets').Target} target
 * @returns {string} Such as "Linear, Swirl".
 */
export function describeBends(target) {
  const labels = getBends(target).map(
    ({type}) => getBendDefinition(type).label,
  );
  return labels.join(', ') || 'No bends';
}

/**
 * @param {import('../../project/types').Change} change
 * @returns {string[]} Its start and its end.
 */
export function formatChangeValues({param, from, to}) {
  const {isAngle} = PARAM_DEFINITIONS[param];
  return [from, to].map((value) =>
    formatNumber(roundToDecimals(value, 2), {isAngle}),
  );
}

/**
 * @param {import('../../project/types').Project} project
 * @param {import('../../project/clip/changes').Property} property
 * @returns {string | null} Why a change of `property` does nothing, or `null` if it has an effect.
 */
export function getNoEffectReason(project, property) {
  const {targetId, param} = property;
  if (hasProperty(project, property)) {
    return hasVisibleEffect(project, property)
      ? null
      : 'The frame is at the center';
  }
  if (targetId === LENS_ID && !project.lens?.enabled) {
    return 'The Lens is off';
  }
  if (!findTarget(project, targetId)) {
    return 'Its Move was deleted';
  }
  return param === 'weight' ? 'A Lens has no weight' : 'Its bend was removed';
}
