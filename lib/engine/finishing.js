import tinycolor from 'tinycolor2';

import {getBloomMapping} from './bloom';
import {screenGrid} from './screen-grid';

/**
 * The fraction of the bloom that an opaque pixel hides, by blend mode. Bright areas then keep their
 * detail, and ink bleeds only into the paper around it.
 */
const BLOOM_OCCLUSIONS = {additive: 0.6, subtractive: 1};

function compositeOverColor(colors, {r, g, b}) {
  const {length} = colors;
  const pixels = new Uint8ClampedArray(length);
  const [backgroundPixel] = new Uint32Array(Uint8Array.of(r, g, b, 255).buffer);
  new Uint32Array(pixels.buffer).fill(backgroundPixel);
  for (let offset = 0; offset < length; offset += 4) {
    const transparency = 1 - colors[offset + 3];
    if (transparency < 1) {
      pixels[offset] = colors[offset] + r * transparency;
      pixels[offset + 1] = colors[offset + 1] + g * transparency;
      pixels[offset + 2] = colors[offset + 2] + b * transparency;
    }
  }
  return pixels;
}

function unpremultiplyColors(colors) {
  const {length} = colors;
  const pixels = new Uint8ClampedArray(length);
  for (let offset = 0; offset < length; offset += 4) {
    const alpha = colors[offset + 3];
    if (255 * alpha > 0.5) {
      pixels[offset] = colors[offset] / alpha;
      pixels[offset + 1] = colors[offset + 1] / alpha;
      pixels[offset + 2] = colors[offset + 2] / alpha;
      pixels[offset + 3] = 255 * alpha;
    }
  }
  return pixels;
}

/**
 * The last stage: adds the bloom and the background.
 * @param {import('./grid').Grid} colors The tone-mapped rows of `band`. They are overwritten.
 * @param {object} options
 * @param {import('./histogram').Band} options.band
 * @param {import('./tone').ToneSettings} options.tone
 * @param {import('./bloom').Bloom | null} options.bloom
 * @returns {Uint8ClampedArray} RGBA with straight alpha.
 */
export function finishPixels(colors, {band, tone, bloom}) {
  const {values} = colors;
  if (bloom) {
    screenGrid(colors, bloom, {
      mapping: getBloomMapping(band, bloom.reduction),
      startRow: band.startRow,
      occlusion: BLOOM_OCCLUSIONS[tone.blendMode],
    });
  }
  if (tone.isTransparent) {
    return unpremultiplyColors(values);
  }
  return compositeOverColor(values, tinycolor(tone.background).toRgb());
}
