import {getBendDefinition} from '../../engine/bends';
import {getBends} from '../../engine/transform';
import {roundToDecimals} from '../../math/scalar';
import {hasEffect, hasProperty, PARAM_DEFINITIONS} from '../../project/clip';
import {CAMERA_ID, COLORS_ID, LENS_ID} from '../../project/limits';
import {findTarget, getTargetLabel} from '../../project/targets';

/** The user's words for each parameter. */
export const PARAM_TEXTS = {
  rotation: {
    label: 'Rotation',
    starterLabel: 'Spin',
    description: 'Turns the frame where it stands',
  },
  direction: {
    label: 'Direction',
    starterLabel: 'Orbit',
    description: 'Swings the frame around the center',
  },
  positionX: {
    label: 'Left–right',
    description: 'Slides the frame left or right',
  },
  positionY: {label: 'Up–down', description: 'Slides the frame up or down'},
  size: {
    label: 'Size',
    starterLabel: 'Breathe',
    description: 'Grows or shrinks the frame',
  },
  weight: {label: 'Weight', description: 'Changes how often the Move is used'},
  bendAmount: {
    label: 'Bend amount',
    starterLabel: 'Morph',
    description: 'Strengthens or weakens the bend',
  },
  zoom: {
    label: 'Zoom',
    starterLabel: 'Dive in',
    description: 'Moves closer or farther away',
    unit: '×',
  },
  cameraRotation: {
    label: 'Rotation',
    starterLabel: 'Turn',
    description: 'Turns the whole picture',
  },
  cameraX: {label: 'Left–right', description: 'Slides the view left or right'},
  cameraY: {label: 'Up–down', description: 'Slides the view up or down'},
  paletteShift: {
    label: 'Shift',
    starterLabel: 'Color flow',
    description: 'Runs the palette through the picture',
  },
};

const PHASE_SUFFIXES = {pre: ' (before)', post: ' (after)'};

const VIEW_TARGET_TEXTS = new Map([
  [CAMERA_ID, {label: 'Camera', description: 'Zoom, rotation and position'}],
  [COLORS_ID, {label: 'Colors', description: 'Palette shift'}],
]);

/**
 * @param {import('../../project/clip/changes').Property} property
 * @returns {string} Such as "Rotation" or "Swirl amount".
 */
export function getPropertyLabel({param, bendType, bendPhase}) {
  const bendDefinition = param === 'bendAmount' && getBendDefinition(bendType);
  return bendDefinition
    ? `${bendDefinition.label} amount${PHASE_SUFFIXES[bendPhase] ?? ''}`
    : PARAM_TEXTS[param].label;
}

/**
 * @param {import('../../project/types').Project} project
 * @param {string} targetId One of `listClipTargetIds`.
 * @returns {{label: string, description: string}} Such as "Move 2" and "Linear, Swirl".
 */
export function describeClipTarget(project, targetId) {
  if (VIEW_TARGET_TEXTS.has(targetId)) {
    return VIEW_TARGET_TEXTS.get(targetId);
  }
  const bendLabels = getBends(findTarget(project, targetId)).map(
    ({type}) => getBendDefinition(type).label,
  );
  return {
    label: getTargetLabel(project, targetId),
    description: bendLabels.join(', ') || 'No bends',
  };
}

/**
 * @param {import('../../project/types').Change} change
 * @returns {string[]} Its start and its end.
 */
export function formatChangeValues({param, from, to}) {
  const unit = PARAM_DEFINITIONS[param].isAngle ? '°' : PARAM_TEXTS[param].unit;
  return [from, to].map((value) => `${roundToDecimals(value, 2)}${unit ?? ''}`);
}

/**
 * @param {import('../../project/types').Project} project
 * @param {import('../../project/clip/changes').Property} property Can be a whole change.
 * @returns {string | undefined} Why a change of `property` moves nothing, if that is so.
 */
export function getNoEffectReason(project, property) {
  const {targetId, param, from, to} = property;
  if (hasProperty(project, property)) {
    if (!hasEffect(project, property)) {
      return 'A frame at the center can’t swing around it';
    }
    return from !== undefined && from === to
      ? 'Start and end are the same'
      : undefined;
  }
  if (targetId === LENS_ID && !project.lens?.enabled) {
    return 'The Lens is off';
  }
  if (!findTarget(project, targetId)) {
    return 'Its Move was deleted';
  }
  return param === 'weight' ? 'A Lens has no weight' : 'Its bend was removed';
}
