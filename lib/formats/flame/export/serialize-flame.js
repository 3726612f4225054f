import tinycolor from 'tinycolor2';

import {createColorTable, PALETTE_SIZE} from '../../../engine/palette';
import {isIdentityAffine} from '../../../math/affine';
import {roundToDecimals} from '../../../math/scalar';
import {OPACITY_EXPONENT} from '../flam3-model';
import {createWarningLog} from '../warning-log';
import {createXforms} from './create-xforms';
import {matchFlameTone} from './match-flame-tone';
import {createVariationAttributes} from './variation-attributes';

const DEFAULT_SIZE = {width: 1080, height: 1080};
const DECIMAL_COUNT = 12;
const SAMPLES_PER_PIXEL = 200;

/** Eight colors, which is the line length that Apophysis writes. */
const PALETTE_LINE_PATTERN = /.{48}/g;

/** Control characters, unpaired surrogates and noncharacters, which XML cannot hold. */
const NON_XML_CHARACTER_PATTERN =
  /[^ -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const XML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

function formatValue(value) {
  if (Array.isArray(value)) {
    return value.map(formatValue).join(' ');
  }
  if (typeof value === 'number') {
    return String(roundToDecimals(value, DECIMAL_COUNT));
  }
  return value
    .replace(NON_XML_CHARACTER_PATTERN, ' ')
    .replace(/[&<>"]/g, (character) => XML_ENTITIES[character]);
}

function formatAttributes(attributes) {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${formatValue(value)}"`)
    .join(' ');
}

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

function formatXform(xform, addWarning) {
  return `  <xform ${formatAttributes({
    weight: xform.weight,
    ...createTransformAttributes(xform, addWarning),
    ...(xform.chaos && {chaos: xform.chaos}),
    opacity: xform.opacity ** (1 / OPACITY_EXPONENT),
  })}/>`;
}

function formatFinalXform(xform, addWarning) {
  return `  <finalxform ${formatAttributes(createTransformAttributes(xform, addWarning))}/>`;
}

function formatPalette({stops}) {
  const hexLines = createColorTable(stops)
    .map((color) => tinycolor(color).toHex().toUpperCase())
    .join('')
    .replace(PALETTE_LINE_PATTERN, '    $&\n');
  return `  <palette count="${PALETTE_SIZE}" format="RGB">\n${hexLines}  </palette>`;
}

function createFlameAttributes(project, {width, height}, plottedFraction) {
  const {cx, cy, zoom, rotation} = project.camera;
  const {r, g, b} = tinycolor(project.background).toRgb();
  return {
    name: project.name,
    version: 'Filigree',
    size: [width, height],
    center: [cx, cy],
    scale: (zoom * Math.min(width, height)) / 2,
    rotate: rotation,
    quality: SAMPLES_PER_PIXEL,
    background: [r / 255, g / 255, b / 255],
    ...matchFlameTone(project, plottedFraction),
    vibrancy: 1,
    estimator_radius: 0,
  };
}

/**
 * Writes `project` as a .flame file.
 * @param {import('../../../project/types').Project} project
 * @param {import('../../../engine/camera').Size} [size] Of the image that the file describes.
 * @returns {{text: string, warnings: import('../../../project/types').Warning[]}} The warnings
 *   name what flam3 cannot express.
 */
export function serializeFlame(project, size = DEFAULT_SIZE) {
  const {addWarning, getWarnings} = createWarningLog();
  const {xforms, finalXform, plottedFraction} = createXforms(
    project,
    addWarning,
  );
  const lines = [
    `<flame ${formatAttributes(createFlameAttributes(project, size, plottedFraction))}>`,
    ...xforms.map((xform) => formatXform(xform, addWarning)),
    ...(finalXform ? [formatFinalXform(finalXform, addWarning)] : []),
    formatPalette(project.palette),
    '</flame>',
  ];
  return {text: `${lines.join('\n')}\n`, warnings: getWarnings()};
}
