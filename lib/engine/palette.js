import tinycolor from 'tinycolor2';

import {interpolateLinear} from '../math/scalar';

/** Number of steps in a palette's gradient. */
export const PALETTE_SIZE = 256;

/** @typedef {{pos: number, color: string}} PaletteStop Position from 0 to 1, and `#rrggbb`. */

/** Returns the `{r, g, b}` of the gradient at `position`. */
function interpolateStops(stops, position) {
  const nextIndex = stops.findIndex((stop) => stop.pos >= position);
  if (nextIndex === -1) {
    return stops[stops.length - 1].rgb;
  }
  if (nextIndex === 0) {
    return stops[0].rgb;
  }
  const previous = stops[nextIndex - 1];
  const next = stops[nextIndex];
  const fraction = (position - previous.pos) / (next.pos - previous.pos);
  return {
    r: Math.round(interpolateLinear(previous.rgb.r, next.rgb.r, fraction)),
    g: Math.round(interpolateLinear(previous.rgb.g, next.rgb.g, fraction)),
    b: Math.round(interpolateLinear(previous.rgb.b, next.rgb.b, fraction)),
  };
}

function parseStops(stops) {
  return stops.map(({pos, color}) => ({pos, rgb: tinycolor(color).toRgb()}));
}

/**
 * @param {PaletteStop[]} stops Sorted by position.
 * @param {number} position A fraction from 0 to 1.
 * @returns {string} The gradient's color at `position`, as `#rrggbb`.
 */
export function getGradientColor(stops, position) {
  return tinycolor(interpolateStops(parseStops(stops), position)).toHexString();
}

/**
 * @param {PaletteStop[]} stops Sorted by position.
 * @returns {{r: number, g: number, b: number}[]} `PALETTE_SIZE` colors with channels from 0 to 255.
 */
export function createColorTable(stops) {
  const parsedStops = parseStops(stops);
  return Array.from({length: PALETTE_SIZE}, (_, index) =>
    interpolateStops(parsedStops, index / (PALETTE_SIZE - 1)),
  );
}

/**
 * @typedef {Pick<import('../project/types').Project,
 *   'palette' | 'paletteShift' | 'paletteRepeat' | 'paletteHue'>} ColorFields
 */

/** The gradient runs forward and then backward, so that a shift or a repeat shows no seam. */
function getGradientPosition({paletteShift, paletteRepeat}, colorIndex) {
  const phase = (colorIndex * paletteRepeat + 2 * paletteShift) % 2;
  return phase <= 1 ? phase : 2 - phase;
}

/**
 * @param {Pick<ColorFields, 'palette' | 'paletteHue'>} project
 * @returns {PaletteStop[]} The stops of `palette`, with each hue rotated by `paletteHue`.
 */
export function rotateHues({palette, paletteHue}) {
  return palette.stops.map(({pos, color}) => ({
    pos,
    color:
      paletteHue === 0
        ? color
        : tinycolor(color).spin(paletteHue).toHexString(),
  }));
}

/**
 * @param {ColorFields} project
 * @param {number} colorIndex A fraction from 0 to 1.
 * @returns {string} The color that `project` plots for `colorIndex`, as `#rrggbb`.
 */
export function getProjectColor(project, colorIndex) {
  return getGradientColor(
    rotateHues(project),
    getGradientPosition(project, colorIndex),
  );
}

/**
 * @param {ColorFields} project
 * @returns {{r: number, g: number, b: number}[]} The colors that `project` plots for `PALETTE_SIZE`
 *   evenly spaced color indices.
 */
export function createProjectColorTable(project) {
  const stops = parseStops(rotateHues(project));
  return Array.from({length: PALETTE_SIZE}, (_, index) =>
    interpolateStops(
      stops,
      getGradientPosition(project, index / (PALETTE_SIZE - 1)),
    ),
  );
}
