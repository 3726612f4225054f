import {composeAffines, createSimilarity} from '../math/affine';
import {getCentralSquare, getViewportRectangle} from './camera';
import {readColorSums} from './color-sums';
import {blurGrid, downsampleGrid} from './grid';
import {screenGrid} from './screen-grid';
import {toneMapGrid} from './tone-mapping';

/** The cells across the central square. It is fixed, so that bloom looks the same at every size. */
const CELLS_PER_SIDE = 64;

/** Bounds the grid of an extremely elongated image. */
const MAX_CELLS_PER_LONG_SIDE = 256;

/** The cells beyond each edge of the image, from which light still reaches it. */
const MARGIN = 10;

/** The opacity of each blur at full strength, from the narrowest to the widest, by reduction. */
const BLUR_OPACITIES = {1: [0.4, 0.3, 0.22, 0.12], 2: [0.66, 0.19, 0.1]};

/** Multiplies a faint halo. A strong one gains less, so thin lines glow and solid areas do not blur. */
const HALO_GAIN = 7;

/** Without this factor on the saturation, the halo of a pale highlight is a gray fog. */
const HALO_SATURATION = 1.5;

/**
 * The light that the bright areas spread, in premultiplied colors. `reduction` divides the sides of
 * the bloom grid.
 * @typedef {import('./grid').Grid & {reduction: 1 | 2}} Bloom
 */

/**
 * @param {import('./camera').Size} size
 * @param {Bloom['reduction']} [reduction]
 * @returns {import('./screen-grid').GridMapping} The map from pixels to the cells of the bloom grid.
 */
export function getBloomMapping(size, reduction = 1) {
  const scale = Math.min(
    CELLS_PER_SIDE / getCentralSquare(size).side,
    MAX_CELLS_PER_LONG_SIDE / Math.max(size.width, size.height),
  );
  return {scale: scale / reduction, origin: MARGIN / reduction};
}

/**
 * @param {import('./camera').Size} size
 * @returns {{width: number, height: number}}
 */
export function getBloomGridSize(size) {
  const {scale} = getBloomMapping(size);
  return {
    width: Math.round(size.width * scale) + 2 * MARGIN,
    height: Math.round(size.height * scale) + 2 * MARGIN,
  };
}

/**
 * @param {import('../math/affine').Affine} viewAffine Maps world coordinates to pixels.
 * @param {import('./camera').Size} size
 * @returns {import('./sampling/plotter').PlotTarget}
 */
export function createBloomTarget(viewAffine, size) {
  const {scale, origin} = getBloomMapping(size);
  return {
    ...getBloomGridSize(size),
    affine: composeAffines(
      createSimilarity({scale, x: origin, y: origin}),
      viewAffine,
    ),
  };
}

/** Returns the viewport of an image of `size` in the cells of its bloom grid. */
function getBloomViewport(size, {scale, origin}) {
  const {x, y, width, height} = getViewportRectangle(size);
  return {
    x: origin + scale * x,
    y: origin + scale * y,
    width: scale * width,
    height: scale * height,
  };
}

/** Multiplies each cell of `grid` by the result of `getGain` for its alpha, in place. */
function scaleCells({values}, getGain) {
  const {length} = values;
  for (let offset = 0; offset < length; offset += 4) {
    const alpha = values[offset + 3];
    if (alpha > 0) {
      const gain = getGain(alpha);
      values[offset] *= gain;
      values[offset + 1] *= gain;
      values[offset + 2] *= gain;
      values[offset + 3] = gain * alpha;
    }
  }
}

/** Layers a blur of `colors` over ever wider ones, each with its entry of `opacities`. */
function layerBlurs(colors, [opacity, ...widerOpacities]) {
  const blurred = blurGrid(colors);
  // A downsampled cell is the sum of four cells.
  const wider =
    widerOpacities.length > 0 &&
    layerBlurs(
      downsampleGrid(blurred),
      widerOpacities.map((value) => value / 4),
    );
  scaleCells(blurred, () => opacity);
  if (wider) {
    screenGrid(blurred, wider, {
      mapping: {scale: 0.5, origin: 0},
      occlusion: 0,
    });
  }
  return blurred;
}

/**
 * @param {import('./histogram').Histogram} histogram
 * @param {import('./tone').Tone} tone
 * @param {number} sampleCount The samples of the image that `tone.countScale` is for.
 * @param {Bloom['reduction']} reduction
 * @returns {Bloom}
 */
export function computeBloom({band, bloomSums}, tone, sampleCount, reduction) {
  const mapping = getBloomMapping(band, reduction);
  const cellsPerPixel = mapping.scale ** 2;
  const colors = toneMapGrid(
    readColorSums(bloomSums, 0, bloomSums.height, reduction),
    {
      ...tone,
      saturation: HALO_SATURATION * tone.saturation,
      countScale:
        (tone.countScale * cellsPerPixel * sampleCount) / bloomSums.sampleCount,
    },
    getBloomViewport(band, mapping),
  );
  // The extra factor of alpha makes highlights bloom, while a faint haze stays dark.
  scaleCells(colors, (alpha) => alpha);
  const bloom = layerBlurs(colors, BLUR_OPACITIES[reduction]);
  scaleCells(
    bloom,
    (alpha) => (tone.bloom * HALO_GAIN) / (1 + HALO_GAIN * alpha),
  );
  return {...bloom, reduction};
}
