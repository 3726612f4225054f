import tinycolor from 'tinycolor2';

import {PALETTE_SIZE} from '../../../engine/palette';
import {isIdentityAffine} from '../../../math/affine';
import {convertToRgb} from '../../color-table';
import {embedProject} from '../embedded-project';
import {OPACITY_EXPONENT} from '../flam3-model';
import {
  formatSymmetry,
  MIRROR_ANGLE_ATTRIBUTE,
  SYMMETRY_ATTRIBUTE,
} from '../symmetry-group';
import {createWarningLog} from '../warning-log';
import {createXforms} from './create-xforms';
import {createElement, formatFlame} from './flame-xml';
import {createFlameColors, matchFlameTone} from './match-flame-tone';
import {createVariationAttributes} from './variation-attributes';
import {EXPORT_WARNINGS} from './warnings';

const DEFAULT_SIZE = {width: 1080, height: 1080};
const SAMPLES_PER_PIXEL = 200;

/** Eight colors, which is the line length that Apophysis writes. */
const PALETTE_LINE_PATTERN = /.{48}/g;

/** A predicate for each effect that other editors lack. The keys appear in the warning. */
const FINISHING_EFFECTS = {
  Glow: ({bloom}) => bloom > 0,
  Vignette: ({vignette}) => vignette > 0,
  Ink: ({blendMode}) => blendMode === 'subtractive',
};

const listCoefficients = ({a, b, c, d, e, f}) => [a, d, b, e, c, f];

function createTransformAttributes(xform, addWarning) {
  const {colorIndex, colorSpeed, bends, post} = xform;
  return {
    color: colorIndex,
    // Apophysis reads the color speed only in this older form.
    symmetry: 1 - 2 * colorSpeed,
    color_speed: colorSpeed,
    ...createVariationAttributes(bends, addWarning),
    coefs: listCoefficients(xform),
    ...(post && !isIdentityAffine(post) && {post: listCoefficients(post)}),
  };
}

function createXformElement(xform, addWarning) {
  const {weight, chaos, opacity} = xform;
  return createElement('xform', {
    weight,
    ...createTransformAttributes(xform, addWarning),
    ...(chaos.some((factor) => factor !== 1) && {chaos}),
    opacity: opacity ** (1 / OPACITY_EXPONENT),
  });
}

function createFinalXformElement(xform, addWarning) {
  return createElement(
    'finalxform',
    createTransformAttributes(xform, addWarning),
  );
}

function createPaletteElement(project) {
  const hexLines = createFlameColors(project)
    .map(([r, g, b]) => tinycolor({r, g, b}).toHex().toUpperCase())
    .join('')
    .replace(PALETTE_LINE_PATTERN, '    $&\n');
  return createElement(
    'palette',
    {count: PALETTE_SIZE, format: 'RGB'},
    `\n${hexLines}  `,
  );
}

function createFlameAttributes(project, {width, height}, plottedFraction) {
  const {cx, cy, zoom, rotation} = project.camera;
  return {
    name: project.name,
    version: 'Filigree',
    size: [width, height],
    center: [cx, cy],
    scale: (zoom * Math.min(width, height)) / 2,
    rotate: rotation,
    quality: SAMPLES_PER_PIXEL,
    background: convertToRgb(project.background).map((value) => value / 255),
    ...matchFlameTone(project, plottedFraction),
    vibrancy: 1,
    estimator_radius: 0,
    [SYMMETRY_ATTRIBUTE]: formatSymmetry(project),
    ...(project.isMirrored && {[MIRROR_ANGLE_ATTRIBUTE]: project.mirrorAngle}),
  };
}

/**
 * Writes `project` as a .flame file. It runs a short render, so call it in a worker.
 * @param {import('../../../project/types').Project} project
 * @param {import('../../../engine/camera').Size} [size] The size of the image that the file
 *   describes.
 * @returns {{text: string, warnings: import('../../../project/types').Warning[]}} The warnings
 *   name what flam3 cannot express.
 */
export function serializeFlame(project, size = DEFAULT_SIZE) {
  const {addWarning, getWarnings} = createWarningLog();
  const {xforms, finalXform, plottedFraction} = createXforms(
    project,
    addWarning,
  );
  Object.entries(FINISHING_EFFECTS)
    .filter(([, isUsed]) => isUsed(project))
    .forEach(([label]) => addWarning(EXPORT_WARNINGS.omittedEffect, label));
  const flame = {
    ...createElement(
      'flame',
      createFlameAttributes(project, size, plottedFraction),
    ),
    descendants: [
      ...xforms.map((xform) => createXformElement(xform, addWarning)),
      ...(finalXform ? [createFinalXformElement(finalXform, addWarning)] : []),
      createPaletteElement(project),
    ],
  };
  return {
    text: formatFlame(embedProject(flame, project)),
    warnings: getWarnings(),
  };
}
