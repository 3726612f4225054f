import {estimateDensity} from '../../../lib/engine/density/estimate-density';
import {REFERENCE_DENSITY} from '../../../lib/engine/exposure';
import {downsampleGrid, getRows} from '../../../lib/engine/grid';
import {createRandom} from '../../../lib/math/random';
import {getMean} from '../../../lib/math/statistics';
import {buildGrid, getCounts} from '../../../test/builders/grid';
import {samplePoisson} from '../../../test/builders/poisson';

/** Odd, so that the last row and column of blocks are incomplete. */
const SIDE = 129;

/** Returns the options for a grid that is the whole exposure view. */
const getOptions = (sums) => ({
  countScale: REFERENCE_DENSITY / getMean(getCounts(sums)),
});

function estimateFromSamples(getMeanCount, getColor) {
  const random = createRandom(1);
  const sums = buildGrid(
    {width: SIDE, height: SIDE},
    (x, y) => samplePoisson(getMeanCount(x, y), random),
    getColor,
  );
  const coarseSums = Array.from({length: 6}).reduce(downsampleGrid, sums);
  return estimateDensity(sums, coarseSums, getOptions(sums));
}

const getError = (counts, expected) =>
  Math.sqrt(getMean(counts.map((count) => (count - expected) ** 2)));

const getColumn = (density, x) =>
  getCounts(density).filter((_, index) => index % SIDE === x);

describe.each([0.02, 1, 25])(
  'a uniform area with %d samples a pixel',
  (meanCount) => {
    const counts = getCounts(estimateFromSamples(() => meanCount));

    it('loses nine tenths of its noise', () => {
      expect(getError(counts, meanCount)).toBeLessThan(
        Math.sqrt(meanCount) / 10,
      );
    });

    it('keeps its mean', () => {
      expect(getMean(counts) / meanCount).toBeCloseTo(1, 0.6);
    });
  },
);

it('does not spread a line that is one pixel wide', () => {
  const density = estimateFromSamples((x) => (x === 60 ? 50 : 0));

  expect(getMean(getColumn(density, 60))).toBeGreaterThan(48);
  expect(
    getMean([...getColumn(density, 59), ...getColumn(density, 61)]),
  ).toBeLessThan(0.2);
});

it('keeps an edge between two densities', () => {
  const density = estimateFromSamples((x) => (x < 61 ? 10 : 100));

  expect(getMean(getColumn(density, 60))).toBeLessThan(13);
  expect(getMean(getColumn(density, 61))).toBeGreaterThan(95);
});

it('leaves a small gap in a dense area empty', () => {
  const density = estimateFromSamples((x) => (x === 60 ? 0 : 500));

  expect(Math.max(...getColumn(density, 60))).toBe(0);
});

it('keeps an edge between two colors of equal density', () => {
  const {values} = estimateFromSamples(
    () => 100,
    (x) => (x < 61 ? [255, 0, 0] : [0, 0, 255]),
  );

  const [red, , , count] = values.subarray(4 * (60 * SIDE + 60));

  expect(red / count).toBeGreaterThan(245);
});

it('leaves a texture with many samples unchanged', () => {
  const getCount = (x, y) => 5000 + 1000 * ((x + 2 * y) % 5);
  const sums = buildGrid({width: 16, height: 16}, getCount);

  const counts = getCounts(
    estimateDensity(sums, downsampleGrid(sums), getOptions(sums)),
  );

  expect(counts).toEqual(
    getCounts(sums).map((count) => expect.closeTo(count, -1)),
  );
});

it('leaves no steps in a smooth ridge', () => {
  const getCount = (x) => 10 + 40 * Math.exp(-(((x - 64) / 20) ** 2));
  const sums = buildGrid({width: 128, height: 128}, getCount);
  const coarseSums = Array.from({length: 6}).reduce(downsampleGrid, sums);

  const counts = getCounts(estimateDensity(sums, coarseSums, getOptions(sums)));

  const curvatures = Array.from({length: 126}, (_, x) =>
    Math.abs(counts[x] - 2 * counts[x + 1] + counts[x + 2]),
  );
  // The ridge's own largest second difference is 2 · 40 / 20² = 0.2.
  expect(Math.max(...curvatures)).toBeLessThan(0.4);
});

it('leaves the area far from a shape empty', () => {
  const density = estimateFromSamples((x, y) =>
    x < 72 || (x < 76 && y < 24) ? 12 : 0,
  );

  expect(Math.max(...getColumn(density, 120))).toBeLessThan(0.001);
});

it('leaves no black speck beside a bright line in a sparse haze', () => {
  const density = estimateFromSamples((x) => (x === 60 ? 8 : 0.5));

  expect(Math.min(...getColumn(density, 61))).toBeGreaterThan(0);
});

it('shows no stray sample as a speck in a nearly empty view', () => {
  const counts = getCounts(estimateFromSamples((x) => 0.002 + x / 10000));

  // The densest column expects 0.015 samples a pixel, and an unfiltered sample is 1.
  expect(counts.reduce((max, count) => Math.max(max, count))).toBeLessThan(
    0.06,
  );
});

it.each([
  [40, 60],
  [41, 61],
  [120, 140],
])('gives the rows %d to %d as the whole grid has them', (startRow, endRow) => {
  const random = createRandom(1);
  const sums = buildGrid({width: SIDE, height: SIDE}, (x, y) =>
    samplePoisson((x + y) % 7, random),
  );
  const coarseSums = Array.from({length: 6}).reduce(downsampleGrid, sums);
  const options = getOptions(sums);

  const rows = estimateDensity(sums, coarseSums, {
    ...options,
    startRow,
    endRow,
  });

  const density = estimateDensity(sums, coarseSums, options);
  expect(getCounts(rows)).toEqual(
    getCounts(getRows(density, startRow, endRow)),
  );
});
