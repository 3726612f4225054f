import {composeAffines, createSimilarity} from '../math/affine';
import {getCentralSquare} from './camera';
import {blurGrid, downsampleGrid, readInterpolatedRow} from './grid';
import {toneMapGrid} from './tone-mapping';

/** The cells across the central square. It is fixed, so that bloom looks the same at every size. */
const CELLS_PER_SIDE = 64;

/** Bounds the grid of an extremely elongated image. */
const MAX_CELLS_PER_LONG_SIDE = 256;

/** The cells beyond each edge of the image, from which light still reaches it. */
const MARGIN = 10;

/** The weight of each blur, whose radius doubles from one to the next. */
const BLUR_WEIGHTS = [0.5, 0.35, 0.3, 0.25];

/**
 * @param {import('./camera').Size} size
 * @returns {import('./grid').GridMapping} The map from pixels to the cells of the bloom grid.
 */
export function getBloomMapping(size) {
  const scale = Math.min(
    CELLS_PER_SIDE / getCentralSquare(size).side,
    MAX_CELLS_PER_LONG_SIDE / Math.max(size.width, size.height),
  );
  return {scale, origin: MARGIN};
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

/** Returns the sum of ever wider blurs of `grid`, each times its entry of `weights`. */
function sumBlurs(grid, [weight, ...widerWeights]) {
  const blurred = blurGrid(grid);
  const {width, height, values} = blurred;
  const wider =
    widerWeights.length > 0 && sumBlurs(downsampleGrid(blurred), widerWeights);
  const widerRow = new Float32Array(4 * width);
  const rowLength = widerRow.length;
  for (let row = 0, offset = 0; row < height; row++) {
    if (wider) {
      readInterpolatedRow(wider, {scale: 0.5, origin: 0}, row, widerRow);
    }
    for (let index = 0; index < rowLength; index++, offset++) {
      // A cell of `wider` is the sum of four cells.
      values[offset] = weight * values[offset] + widerRow[index] / 4;
    }
  }
  return blurred;
}

/**
 * @param {import('./histogram').Histogram} histogram
 * @param {import('./tone').Tone} tone
 * @param {number} sampleCount The samples of the image that `tone.countScale` is for.
 * @returns {import('./grid').Grid} The light that the bright areas spread, in premultiplied colors.
 */
export function computeBloom(
  {band, bloomSums, bloomSampleCount},
  tone,
  sampleCount,
) {
  const cellsPerPixel = getBloomMapping(band).scale ** 2;
  const colors = toneMapGrid(bloomSums, {
    ...tone,
    countScale:
      (tone.countScale * cellsPerPixel * sampleCount) / bloomSampleCount,
  });
  const {values} = colors;
  for (let offset = 0; offset < values.length; offset += 4) {
    // The factor of alpha makes highlights bloom, while a faint haze stays dark.
    const gain = tone.bloom * values[offset + 3];
    values[offset] *= gain;
    values[offset + 1] *= gain;
    values[offset + 2] *= gain;
    values[offset + 3] *= gain;
  }
  return sumBlurs(colors, BLUR_WEIGHTS);
}
