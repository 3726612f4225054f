import {REFERENCE_DENSITY} from '../exposure';

/**
 * A cell with a lower score than `uneven` + `even` · evenness is mostly haze. The threshold is
 * higher in an even area, where noise is most visible. Each coarser level multiplies it by
 * `levelFactor`, or a sparse image would be spread too far and look too bright.
 */
const HAZE_SCORE = {uneven: 1, even: 5, levelFactor: 0.8};

/**
 * A cell is mostly haze if it and its four neighbors hold fewer samples than a threshold. That is
 * `relative` times the count of an average pixel while samples are few, and approaches `max`, so the
 * image converges. Each coarser level multiplies it by `levelFactor`. It is at least `min`.
 */
const HAZE_COUNT = {relative: 2.1, max: 150, levelFactor: 2.65, min: 6};

/**
 * On an empty background, a sample has the weight 1 + `gain` · score, so that a faint line stays
 * sharp. The gain is halved at an evenness of `halfEvenness`.
 */
const ISOLATION = {gain: 0.055, halfEvenness: 0.01};

/** At the finest level, each sample adds this to the score, so that dense areas keep fine texture. */
const SCORE_PER_SAMPLE = 1 / 70;

/** A fraction this close to 0 or 1 is rounded, so that gaps stay empty and no stray sample shows. */
const FRACTION_MARGIN = 0.01;

/** @typedef {{hazeCount: number, hazeScoreScale: number, scorePerSample: number}} LevelSettings */

/**
 * @param {number} countScale That of the exposure, for the cells of level 0.
 * @param {number} level The number of times that the grid was downsampled.
 * @returns {LevelSettings}
 */
export function getLevelSettings(countScale, level) {
  const {relative, max, levelFactor, min} = HAZE_COUNT;
  const meanCount = REFERENCE_DENSITY / countScale;
  const finestCount = 1 / (1 / max + 1 / (relative * meanCount));
  return {
    hazeCount: Math.max(min, finestCount * levelFactor ** level),
    hazeScoreScale: HAZE_SCORE.levelFactor ** level,
    scorePerSample: level === 0 ? SCORE_PER_SAMPLE : 0,
  };
}

function writeRowFractions(fractions, {width, height, values}, options, row) {
  const {scores, evenness, hazeCount, hazeScoreScale, scorePerSample} = options;
  const {uneven, even} = HAZE_SCORE;
  const {gain, halfEvenness} = ISOLATION;
  const margin = FRACTION_MARGIN;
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
      const score = scores[blockIndex] + scorePerSample * count;
      const blockEvenness = evenness[blockIndex];
      const hazeScore = hazeScoreScale * (uneven + even * blockEvenness);
      const weight = 1 + (gain * score) / (1 + blockEvenness / halfEvenness);
      const ratio = hazeScore / score + hazeCount / (weight * count);
      const detail = (1 + 2 * margin) / (1 + ratio * ratio * ratio) - margin;
      if (detail > 0) {
        fractions[index] = detail < 1 ? 1 - detail : 0;
      }
    }
    left = center;
    center = right;
  }
}

/**
 * Divides each cell into detail and haze. The ratio of haze to detail is
 * (hazeScore / score + hazeCount / weighted count)³, so detail needs both a high score and many samples.
 * @param {import('../grid').Grid} sums
 * @param {LevelSettings & {scores: Float32Array, evenness: Float32Array}} options With the
 *   structure score and the evenness of each 2 × 2 block.
 * @returns {Float32Array} The fraction of each cell that is haze.
 */
export function computeHazeFractions(sums, options) {
  const fractions = new Float32Array(sums.width * sums.height).fill(1);
  for (let row = 0; row < sums.height; row++) {
    writeRowFractions(fractions, sums, options, row);
  }
  return fractions;
}
