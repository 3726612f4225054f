import tinycolor from 'tinycolor2';

import {clampToRange} from '../../../math/scalar';
import {BUILT_IN_PALETTES} from '../../built-in-palettes';
import {LIMITS} from '../../limits';

/** Degrees. A smaller rotation of the hue is hard to see. */
const MIN_HUE_ANGLE = 12;

/** Rotating the hue of a less saturated color has no visible effect. */
const MIN_SATURATION = 0.2;

/** The largest changes at magnitude 1. */
const MAX_EXTRA_HUE_ANGLE = 150;
const MAX_COLOR_INDEX_CHANGE = 0.3;
const MAX_LOG_COLOR_SPEED_SCALE = 0.5;
const MAX_REVERSAL_PROBABILITY = 0.4;

function mutatePalette(
  {stops},
  magnitude,
  {sampleBoolean, pickRandomItem, sampleNumber, sampleSign},
) {
  const isGray = stops.every(
    ({color}) => tinycolor(color).toHsv().s < MIN_SATURATION,
  );
  if (isGray || sampleBoolean(magnitude)) {
    return pickRandomItem(
      BUILT_IN_PALETTES.filter(
        (palette) => palette.stops[0].color !== stops[0].color,
      ),
    );
  }
  const hueAngle =
    sampleSign() *
    (MIN_HUE_ANGLE + magnitude * sampleNumber(0, MAX_EXTRA_HUE_ANGLE));
  return {
    name: '',
    stops: stops.map(({pos, color}) => ({
      pos,
      color: tinycolor(color).spin(hueAngle).toHexString(),
    })),
  };
}

/**
 * Rotates the palette's hues or picks another palette, and shifts the colors of the Moves.
 * @type {import('../mutate-project').Mutation}
 */
export function mutateColor({moves, palette}, magnitude, randomSource) {
  const {sampleBoolean, sampleNumber} = randomSource;
  const sampleChange = (max) => magnitude * sampleNumber(-max, max);
  const isReversed = sampleBoolean(magnitude * MAX_REVERSAL_PROBABILITY);
  return {
    palette: mutatePalette(palette, magnitude, randomSource),
    moves: moves.map((move) => {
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
