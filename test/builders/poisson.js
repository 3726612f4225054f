/**
 * @param {number} mean
 * @param {import('../../lib/math/random').Random} random
 * @returns {number} The arrivals of a Poisson process of rate `mean` in one unit of time.
 */
export function samplePoisson(mean, random) {
  let count = -1;
  for (let time = 0; time <= mean; time -= Math.log(random())) {
    count++;
  }
  return count;
}
