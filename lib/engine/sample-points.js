import {applyAffine} from '../math/affine';
import {PALETTE_SIZE} from './palette';
import {createSampler, createSamplerState} from './sampling/sampler';

const BURN_IN_ROUND_COUNT = 28;
const SAMPLED_ROUND_COUNT = 8;

/** @typedef {import('../math/affine').Point & {colorIndex: number}} ColoredPoint */

/**
 * @param {import('./sampling/sampler').Sampler} sampler
 * @param {number} roundCount
 * @returns {ColoredPoint[]} The points that the next `roundCount` rounds plot, in world coordinates.
 */
export function collectPoints(sampler, roundCount) {
  const worldPoints = [];
  function addSamples({points, affine, color, isHidden, start, stride}) {
    for (let index = start; index < color.length; index += stride) {
      const {x, y} = applyAffine(affine, {
        x: points.x[index],
        y: points.y[index],
      });
      if (!isHidden[index] && Number.isFinite(x + y)) {
        worldPoints.push({x, y, colorIndex: color[index] / PALETTE_SIZE});
      }
    }
  }
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    sampler.runRounds();
    sampler.visitSamples(addSamples, true);
  }
  return worldPoints;
}

/**
 * @param {import('../project/types').Project} project
 * @returns {ColoredPoint[]} The few thousand points that a short run plots, in world coordinates.
 */
export function samplePoints(project) {
  const sampler = createSampler(project, createSamplerState(project, 0));
  sampler.runRounds(BURN_IN_ROUND_COUNT);
  return collectPoints(sampler, SAMPLED_ROUND_COUNT);
}
