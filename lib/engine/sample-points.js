import {applyAffine} from '../math/affine';
import {PALETTE_SIZE} from './palette';
import {createSampler, createStream} from './sampler';

const BURN_IN_ROUND_COUNT = 28;
const SAMPLED_ROUND_COUNT = 8;

/** @typedef {import('../math/affine').Point & {colorIndex: number}} ColoredPoint */

/**
 * @param {import('../project/types').Project} project
 * @returns {ColoredPoint[]} The few thousand points that a short run plots, in world coordinates.
 */
export function samplePoints(project) {
  const sampler = createSampler(project, createStream(0, BURN_IN_ROUND_COUNT));
  const points = [];
  const collectPoints = ({x, y, color}, start, end, copyIndex) => {
    const affine = sampler.copyAffines[copyIndex];
    for (let index = start; index < end; index++) {
      if (color[index] > 0 && Number.isFinite(x[index] + y[index])) {
        const point = applyAffine(affine, {x: x[index], y: y[index]});
        points.push({
          x: point.x,
          y: point.y,
          colorIndex: color[index] / PALETTE_SIZE,
        });
      }
    }
  };
  while (sampler.getStream().roundIndex < SAMPLED_ROUND_COUNT) {
    sampler.runRound(collectPoints);
  }
  return points;
}
