import {REFERENCE_DENSITY} from '../exposure';

/** The structure score of half haze. Noise stands out in an even area, which adds `even`. */
const HAZE_SCORE = {uneven: 1, even: 5};

/**
 * The count of half haze, in a cell and its four neighbors. It is `relative` times the count of an
 * average pixel while samples are few, and approaches `max`, so that the filter withdraws as they
 * grow. Each coarser level multiplies it by `levelFactor`. `min` applies to a nearly empty view.
 */
const HAZE_COUNT = {relative: 2.1, max: 150, levelFactor: 2.65, min: 6};

/**
 * Structure on an empty background hides no haze, so it needs fewer samples. Each 1 of its score adds
 * `gain` to the weight of its samples, and half as much at an evenness of `halfEvenness`.
 */
const ISOLATION = {gain: 0.055, halfEvenness: 0.01};

/** A cell with a smaller ratio of haze to detail is left as it is, so that gaps stay empty. */
const MIN_HAZE_RATIO = 0.01;

/**
 * @param {number} countScale That of the exposure, for the cells of level 0.
 * @param {number} level The number of times that the grid was downsampled.
 * @returns {number} The `hazeCount` of `computeHazeFractions`.
 */
export function getHazeCount(countScale, level) {
  const {relative, max, levelFactor, min} = HAZE_COUNT;
  const meanCount = REFERENCE_DENSITY / countScale;
  return Math.max(
    min,
    levelFactor ** level / (1 / max + 1 / (relative * meanCount)),
  );
}

function writeRowFractions(fractions, {width, height, values}, options, row) {
  const {scores, evenness, hazeCount} = options;
  const {uneven, even} = HAZE_SCORE;
  const {gain, halfEvenness} = ISOLATION;
  const maxDetail = 1 + MIN_HAZE_RATIO;
  const rowLength = 4 * width;
  const up = row > 0 ? -rowLength : 0;
  const down = row < height - 1 ? rowLength : 0;
  const firstBlockIndex = (row >> 1) * Math.ceil(width / 2);
  let index = width * row;
  // Three counts slide along the row.
  let center = values[4 * index + 3];
  let left = center;
  for (let column = 0; column < width; column++, index++) {
    const offset = 4 * index + 3;
    const right = column < width - 1 ? values[offset + 4] : center;
    const count =
      left + center + right + values[offset + up] + values[offset + down];
    if (count > 0) {
      const blockIndex = firstBlockIndex + (column >> 1);
      const score = scores[blockIndex];
      const blockEvenness = evenness[blockIndex];
      const hazeScore = uneven + even * blockEvenness;
      const weight = 1 + (gain * score) / (1 + blockEvenness / halfEvenness);
      const ratio = hazeScore / score + hazeCount / (weight * count);
      const detail = maxDetail / (1 + ratio * ratio * ratio);
      fractions[index] = detail < 1 ? 1 - detail : 0;
    }
    left = center;
    center = right;
  }
}

/**
 * Divides each cell into detail and haze. The ratio of haze to detail is
 * (hazeScore / score + hazeCount / weighted count)³, so detail needs both a high score and many samples.
 * @param {import('../grid').Grid} sums
 * @param {object} options
 * @param {Float32Array} options.scores The structure score of each 2 × 2 block.
 * @param {Float32Array} options.evenness That of each block.
 * @param {number} options.hazeCount
 * @returns {Float32Array} The fraction of each cell that is haze.
 */
export function computeHazeFractions(sums, options) {
  const fractions = new Float32Array(sums.width * sums.height).fill(1);
  for (let row = 0; row < sums.height; row++) {
    writeRowFractions(fractions, sums, options, row);
  }
  return fractions;
}
