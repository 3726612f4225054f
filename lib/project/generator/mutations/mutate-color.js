import tinycolor from 'tinycolor2';

import {clampToRange} from '../../../math/scalar';
import {BUILT_IN_PALETTES} from '../../built-in-palettes';
import {LIMITS} from '../../limits';
import {getPaletteFields} from '../../palette-edits';

/**
 * The multiples of `HUE_STEP` and `SHIFT_STEP` for eight consecutive seeds, because random changes
 * would often be alike. Adjacent hues have different shifts.
 */
const STEP_COUNTS = [
  {hue: 2, shift: -1},
  {hue: -3, shift: 0},
  {hue: 4, shift: 1},
  {hue: -1, shift: -1},
  {hue: 1, shift: 1},
  {hue: -4, shift: -1},
  {hue: 3, shift: 0},
  {hue: -2, shift: 1},
];

/** The steps of `paletteHue` and `paletteShift` at magnitude 0. They double at magnitude 1. */
const HUE_STEP = 17;
const SHIFT_STEP = 0.125;

/** A shift can cancel a hue rotation, so each step of it also changes `brightness` by this fraction. */
const BRIGHTNESS_STEP = -0.2;

/** Rotating the hue of a less saturated color has no visible effect. */
const MIN_SATURATION = 0.2;

/** The largest changes at magnitude 1. */
const MAX_COLOR_INDEX_CHANGE = 0.3;
const MAX_LOG_COLOR_SPEED_SCALE = 0.5;
const MAX_REVERSAL_PROBABILITY = 0.4;

function wrapToRange(value, {min, max}) {
  return value - (max - min) * Math.floor((value - min) / (max - min));
}

function isGrayscale({palette, saturation}) {
  return palette.stops.every(
    ({color}) => saturation * tinycolor(color).toHsv().s < MIN_SATURATION,
  );
}

function replacePalette({palette}, seed) {
  const palettes = BUILT_IN_PALETTES.filter(({name}) => name !== palette.name);
  return getPaletteFields(palettes.at(seed % palettes.length));
}

function adjustPalette(
  {paletteHue, paletteShift, brightness},
  magnitude,
  seed,
) {
  const {hue, shift} = STEP_COUNTS.at(seed % STEP_COUNTS.length);
  const scale = 1 + magnitude;
  return {
    paletteHue: wrapToRange(
      paletteHue + Math.round(scale * hue * HUE_STEP),
      LIMITS.paletteHue,
    ),
    paletteShift: wrapToRange(
      paletteShift + scale * shift * SHIFT_STEP,
      LIMITS.paletteShift,
    ),
    brightness: clampToRange(
      brightness * (1 + shift * BRIGHTNESS_STEP),
      LIMITS.brightness,
    ),
  };
}

function mutatePalette(project, magnitude, {sampleBoolean}, seed) {
  if (isGrayscale(project)) {
    return {...replacePalette(project, seed), saturation: 1};
  }
  return sampleBoolean(magnitude ** 2)
    ? replacePalette(project, seed)
    : adjustPalette(project, magnitude, seed);
}

/**
 * Rotates and shifts the palette or picks another, and changes the colors of the Moves.
 * @type {import('../mutate-project').Mutation}
 */
export function mutateColor(project, magnitude, randomSource, seed) {
  const {sampleBoolean, sampleNumber} = randomSource;
  const sampleChange = (max) => magnitude * sampleNumber(-max, max);
  const isReversed = sampleBoolean(magnitude ** 2 * MAX_REVERSAL_PROBABILITY);
  return {
    ...mutatePalette(project, magnitude, randomSource, seed),
    moves: project.moves.map((move) => {
      const colorIndex = clampToRange(
        move.colorIndex + sampleChange(MAX_COLOR_INDEX_CHANGE),
        LIMITS.colorIndex,
      );
      const colorSpeed = clampToRange(
        move.colorSpeed * Math.exp(sampleChange(MAX_LOG_COLOR_SPEED_SCALE)),
        LIMITS.colorSpeed,
      );
      return {
        ...move,
        colorIndex: isReversed ? 1 - colorIndex : colorIndex,
        colorSpeed,
      };
    }),
  };
}
