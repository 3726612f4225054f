import {antiAliasAlphas} from './anti-aliasing';
import {createGrid, MIN_VISIBLE_ALPHA} from './grid';
import {applyContrast, computeAlpha, getHighlightWhiteness} from './tone-curve';
import {applyVignette} from './vignette';

/**
 * The tone curve is interpolated in a table, because `log` and `pow` are slow on Hermes. Entry i is
 * for the count (i / `TABLE_RESOLUTION`)² at the reference density.
 */
const TABLE_RESOLUTION = 32;
const TABLE_LENGTH = 768;

/** The Rec. 709 weights of the channels. */
const LUMA_WEIGHTS = {red: 0.2126, green: 0.7152, blue: 0.0722};

/** The light that a layer of black ink and of white ink transmits, so that every ink darkens. */
const INK_TRANSMITTANCE_RANGE = {min: 0.03, max: 0.9};

/** A lighter ink is darkened toward this luma, so that dense areas in pale colors still read. */
const MAX_INK_LUMA = 140;

/** The layers of ink at an alpha of 1. */
const INK_LAYER_COUNT = 1.3;

function computeAlphas({width, height, values}, tone) {
  const getAlpha = (count) =>
    applyContrast(computeAlpha(tone, count), tone.contrast);
  const tableScale = tone.countScale * TABLE_RESOLUTION ** 2;
  const table = new Float32Array(TABLE_LENGTH).map((_, index) =>
    getAlpha(index ** 2 / tableScale),
  );
  const lastPosition = TABLE_LENGTH - 1;
  const cellCount = width * height;
  const alphas = new Float32Array(cellCount);
  const {sqrt} = Math;
  for (let index = 0; index < cellCount; index++) {
    const count = values[4 * index + 3];
    if (count > 0) {
      const position = sqrt(count * tableScale);
      if (position < lastPosition) {
        const entryIndex = position | 0;
        const entry = table[entryIndex];
        alphas[index] =
          entry + (position - entryIndex) * (table[entryIndex + 1] - entry);
      } else {
        alphas[index] = getAlpha(count);
      }
    }
  }
  return alphas;
}

/** Writes the mean color times `alpha`. */
function writeLight(output, offset, red, green, blue, alpha) {
  const maxOfTwo = red > green ? red : green;
  const maxChannel = maxOfTwo > blue ? maxOfTwo : blue;
  const overexposure = (maxChannel * alpha) / 255;
  let scale = alpha;
  let white = 0;
  if (overexposure > 1) {
    const lightness = (red + green + blue) / (3 * maxChannel);
    const whiteness = getHighlightWhiteness(overexposure, lightness);
    scale *= (1 - whiteness) / overexposure;
    white = 255 * whiteness;
  }
  output[offset] = red * scale + white;
  output[offset + 1] = green * scale + white;
  output[offset + 2] = blue * scale + white;
  output[offset + 3] = alpha < 1 ? alpha : 1;
}

const getLuma = (red, green, blue) =>
  LUMA_WEIGHTS.red * red +
  LUMA_WEIGHTS.green * green +
  LUMA_WEIGHTS.blue * blue;

/**
 * Writes the most transparent color that looks, on white, like layers of ink in the mean color. By
 * the Beer–Lambert law, each layer transmits the same fraction of the light.
 */
function writeInk(output, offset, red, green, blue, alpha) {
  const {min, max} = INK_TRANSMITTANCE_RANGE;
  const luma = getLuma(red, green, blue);
  const scale =
    ((max - min) / 255) *
    (luma > MAX_INK_LUMA ? Math.sqrt(MAX_INK_LUMA / luma) : 1);
  const layerCount = INK_LAYER_COUNT * alpha;
  const redLight = (min + scale * red) ** layerCount;
  const greenLight = (min + scale * green) ** layerCount;
  const blueLight = (min + scale * blue) ** layerCount;
  const transparency = Math.min(redLight, greenLight, blueLight);
  output[offset] = 255 * (redLight - transparency);
  output[offset + 1] = 255 * (greenLight - transparency);
  output[offset + 2] = 255 * (blueLight - transparency);
  output[offset + 3] = 1 - transparency;
}

/** Scales the mean color about its luma, as far as every channel stays in range, to keep the hue. */
function addSaturation(writeColor, saturation) {
  return (output, offset, red, green, blue, alpha) => {
    const luma = getLuma(red, green, blue);
    const minChannel = Math.min(red, green, blue);
    const scale =
      saturation * (luma - minChannel) > luma
        ? luma / (luma - minChannel)
        : saturation;
    const gray = luma * (1 - scale);
    const gain = Math.min(1, 255 / (gray + scale * Math.max(red, green, blue)));
    writeColor(
      output,
      offset,
      gain * (gray + scale * red),
      gain * (gray + scale * green),
      gain * (gray + scale * blue),
      alpha,
    );
  };
}

/**
 * The fourth stage: converts density to color.
 * @param {import('./grid').Grid} density
 * @param {import('./tone').Tone} tone
 * @param {import('./camera').ViewportRectangle} [viewport] The area of the vignette, in cells of
 *   `density`. Without it, the vignette is left out.
 * @returns {import('./grid').Grid} Premultiplied colors from 0 to 255, and alpha from 0 to 1.
 */
export function toneMapGrid(density, tone, viewport) {
  const alphas = antiAliasAlphas(density, computeAlphas(density, tone));
  if (viewport && tone.vignette > 0) {
    applyVignette(alphas, density, viewport, tone.vignette);
  }
  const writeBlendedColor =
    tone.blendMode === 'subtractive' ? writeInk : writeLight;
  const writeColor =
    tone.saturation === 1
      ? writeBlendedColor
      : addSaturation(writeBlendedColor, tone.saturation);
  const colors = createGrid(density);
  const {values} = density;
  const output = colors.values;
  const cellCount = alphas.length;
  for (let index = 0; index < cellCount; index++) {
    const alpha = alphas[index];
    if (alpha >= MIN_VISIBLE_ALPHA) {
      const offset = 4 * index;
      const scale = 1 / values[offset + 3];
      writeColor(
        output,
        offset,
        scale * values[offset],
        scale * values[offset + 1],
        scale * values[offset + 2],
        alpha,
      );
    }
  }
  return colors;
}
