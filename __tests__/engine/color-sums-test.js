import {
  addPlot,
  createColorSums,
  readColorSums,
} from '../../lib/engine/color-sums';
import {getCounts} from '../../test/builders/grid';

const SIZE = {width: 1, height: 2};
const COLOR_TABLE = [
  {r: 255, g: 100, b: 40},
  {r: 0, g: 255, b: 255},
];

function addHits(sums, {cellIndex = 0, paletteIndex = 0, hitCount}) {
  const records = new Int32Array(hitCount).fill(256 * cellIndex + paletteIndex);
  addPlot(sums, {records, sampleCount: hitCount});
}

it.each([1, 127, 128, 129, 50000])('sums %i hits exactly', (hitCount) => {
  const sums = createColorSums(SIZE, COLOR_TABLE);

  addHits(sums, {cellIndex: 1, hitCount});

  expect([...readColorSums(sums, 1, 2).values]).toEqual(
    [255, 100, 40, 1].map((value) => value * hitCount),
  );
});

it('sums hits of different colors', () => {
  const sums = createColorSums(SIZE, COLOR_TABLE);

  addHits(sums, {paletteIndex: 0, hitCount: 100});
  addHits(sums, {paletteIndex: 1, hitCount: 200});

  expect([...readColorSums(sums, 0, 1).values]).toEqual([
    25500, 61000, 55000, 300,
  ]);
});

// 32-bit sums overflow before this count. The reference suite goes on to 10⁹ hits.
it('keeps the count and the color of a cell with 3 · 10⁷ hits', () => {
  const sums = createColorSums(SIZE, COLOR_TABLE);

  for (let index = 0; index < 30; index++) {
    addHits(sums, {hitCount: 1e6});
  }

  expect(
    Array.from(readColorSums(sums, 0, 1).values, (sum) =>
      Math.round(sum / 3e4),
    ),
  ).toEqual([255000, 100000, 40000, 1000]);
});

it('clears the memory that it reuses', () => {
  const previous = createColorSums(SIZE, COLOR_TABLE);
  addHits(previous, {hitCount: 200});

  const sums = createColorSums(SIZE, COLOR_TABLE, previous);

  expect(sums.totals).toBe(previous.totals);
  expect(readColorSums(sums).values).toEqual(new Float32Array(8));
});

it('sums blocks of cells, and overlaps the last block of an odd side', () => {
  const sums = createColorSums({width: 3, height: 2}, COLOR_TABLE);
  [1, 2, 4, 8, 16, 320].forEach((hitCount, cellIndex) =>
    addHits(sums, {cellIndex, hitCount}),
  );

  expect(getCounts(readColorSums(sums, 0, 2, 2))).toEqual([27, 342]);
});
