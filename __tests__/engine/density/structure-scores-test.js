import {computeStructureScores} from '../../../lib/engine/density/structure-scores';
import {createRandom} from '../../../lib/math/random';
import {getMean} from '../../../lib/math/statistics';
import {buildGrid} from '../../../test/builders/grid';
import {samplePoisson} from '../../../test/builders/poisson';

const SIZE = {width: 64, height: 64};

/** The block of the cell (32, 32). */
const CENTER_INDEX = 16 * 32 + 16;

it.each([3, 100])('averages 1 for Poisson noise with a mean of %d', (mean) => {
  const random = createRandom(1);
  const sums = buildGrid(SIZE, () => samplePoisson(mean, random));

  expect(getMean([...computeStructureScores(sums)])).toBeCloseTo(1, 0.8);
});

it('scores a single sample like noise', () => {
  const sums = buildGrid(SIZE, (x, y) => (x === 32 && y === 32 ? 1 : 0));

  expect(computeStructureScores(sums)[CENTER_INDEX]).toBe(1);
});

it('divides the variance of a texture by its mean', () => {
  const sums = buildGrid(SIZE, (x) => (x % 2 === 0 ? 40 : 10));

  // Six counts of 40 and three of 10 have a mean of 30 and a sample variance of 225.
  expect(computeStructureScores(sums)[CENTER_INDEX]).toBeCloseTo(225 / 30);
});

it('finds stripes that differ only in color', () => {
  const sums = buildGrid(
    SIZE,
    () => 50,
    (x) => (x % 2 === 0 ? [255, 0, 0] : [0, 0, 255]),
  );

  expect(computeStructureScores(sums)[CENTER_INDEX]).toBeGreaterThan(50);
});
