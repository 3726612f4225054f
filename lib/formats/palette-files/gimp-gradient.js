import tinycolor from 'tinycolor2';

import {PALETTE_SIZE} from '../../engine/palette';
import {clampToRange, interpolateLinear} from '../../math/scalar';
import {assertWellFormed} from '../assertions';
import {CHANNEL_RANGE, convertToRgb} from '../color-table';

const HEADER_PATTERN = /^\s*GIMP Gradient\s*(?:Name:(.*))?/i;

/** Three positions, two RGBA colors, the blend function and the color model. */
const SEGMENT_VALUE_COUNT = 13;

const UNIT_RANGE = {min: 0, max: 1};

/** Keeps the logarithm and the divisions by a segment's midpoint finite. */
const MIDPOINT_RANGE = {min: 1e-6, max: 1 - 1e-6};

const blendLinear = (fraction, midpoint) =>
  fraction <= midpoint
    ? (0.5 * fraction) / midpoint
    : 0.5 + (0.5 * (fraction - midpoint)) / (1 - midpoint);

/** By their number in a file: linear, curved, sinusoidal, two spherical functions, and step. */
const BLEND_FUNCTIONS = [
  blendLinear,
  (fraction, midpoint) => fraction ** (Math.log(0.5) / Math.log(midpoint)),
  (...args) => (1 - Math.cos(Math.PI * blendLinear(...args))) / 2,
  (...args) => Math.sqrt(1 - (1 - blendLinear(...args)) ** 2),
  (...args) => 1 - Math.sqrt(1 - blendLinear(...args) ** 2),
  (fraction, midpoint) => (fraction >= midpoint ? 1 : 0),
];

const mixRgb = (from, to, weight) =>
  from.map((value, channel) => interpolateLinear(value, to[channel], weight));

/** `direction` is 1 for an increasing hue and -1 for a decreasing one. Equal hues are 360° apart. */
const createHsvMixer = (direction) => (fromRgb, toRgb, weight) => {
  const [from, to] = [fromRgb, toRgb].map(([r, g, b]) =>
    tinycolor({r, g, b}).toHsv(),
  );
  const hueDistance = (direction * (to.h - from.h) + 360) % 360 || 360;
  return convertToRgb({
    h: (from.h + direction * hueDistance * weight + 360) % 360,
    s: interpolateLinear(from.s, to.s, weight),
    v: interpolateLinear(from.v, to.v, weight),
  });
};

/** By their number in a file. */
const COLOR_MIXERS = [mixRgb, createHsvMixer(1), createHsvMixer(-1)];

function parseSegment(line) {
  // Early versions of GIMP wrote the decimal separator of the user's locale.
  const values = line.replace(/,/g, '.').split(/\s+/).map(Number);
  const [left, middle, right] = values;
  const readEndpoint = (start) => {
    const [r, g, b, alpha] = values
      .slice(start, start + 4)
      .map((value) => clampToRange(value, UNIT_RANGE));
    return {color: [r, g, b].map((value) => value * CHANNEL_RANGE.max), alpha};
  };
  const getWeight = BLEND_FUNCTIONS[values[11]];
  const mixColors = COLOR_MIXERS[values[12]];
  assertWellFormed(
    values.every(Number.isFinite) && left <= right && getWeight && mixColors,
    `segment must be at least ${SEGMENT_VALUE_COUNT} valid numbers, got "${line}"`,
  );
  const [from, to] = [3, 7].map(readEndpoint);
  return {left, middle, right, from, to, getWeight, mixColors};
}

/** A palette has no alpha, so the color is composited over black. */
function sampleSegment(segment, position) {
  const {left, middle, right, from, to, getWeight, mixColors} = segment;
  const normalizePosition = (value, range) =>
    clampToRange((value - left) / (right - left) || 0, range);
  const weight = getWeight(
    normalizePosition(position, UNIT_RANGE),
    normalizePosition(middle, MIDPOINT_RANGE),
  );
  const alpha = interpolateLinear(from.alpha, to.alpha, weight);
  return mixColors(from.color, to.color, weight).map((value) => value * alpha);
}

/**
 * @param {string} text
 * @returns {boolean} Whether `text` starts with the header of a .ggr file.
 */
export function isGimpText(text) {
  return HEADER_PATTERN.test(text);
}

/**
 * @param {import('.').GradientSource} source `isGimpText(source.text)` must be true.
 * @returns {import('.').Gradient}
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function parseGimpGradient({text}) {
  const [header, name = ''] = text.match(HEADER_PATTERN);
  const [countLine, ...lines] = text
    .slice(header.length)
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
  const segmentCount = Number(countLine);
  assertWellFormed(
    segmentCount >= 1 && lines.length >= segmentCount,
    `segment count is "${countLine}", but ${lines.length} lines follow`,
  );
  const segments = lines.slice(0, segmentCount).map(parseSegment);
  const entries = Array.from({length: PALETTE_SIZE}, (_, index) => {
    const position = index / (PALETTE_SIZE - 1);
    const segment = segments.find(
      ({left, right}) => left <= position && position <= right,
    );
    assertWellFormed(segment, `no segment covers position ${position}`);
    return {index, color: sampleSegment(segment, position)};
  });
  return {name: name.trim(), entries, period: PALETTE_SIZE};
}
