import {replaceHaze} from '../../../lib/engine/density/replace-haze';
import {buildGrid, getCounts} from '../../../test/builders/grid';

/** Each option lists one row of two blocks. Returns the counts of the first row. */
function replaceInRow({counts, fractions, hazeCounts, areas}) {
  const density = replaceHaze(
    buildGrid({width: 4, height: 2}, (x) => counts[x]),
    Float32Array.of(...fractions, ...fractions),
    {
      ...buildGrid({width: 2, height: 1}, (x) => hazeCounts[x]),
      areas: Float32Array.from(areas),
    },
  );
  return getCounts(density).slice(0, 4);
}

it('leaves cells without haze unchanged', () => {
  const counts = replaceInRow({
    counts: [9, 0, 3, 5],
    fractions: [0, 0, 0, 0],
    hazeCounts: [0, 0],
    areas: [0, 0],
  });

  expect(counts).toEqual([9, 0, 3, 5]);
});

it('interpolates pure haze between the centers of the blocks of a row', () => {
  const counts = replaceInRow({
    counts: [9, 0, 3, 5],
    fractions: [1, 1, 1, 1],
    hazeCounts: [16, 48],
    areas: [4, 4],
  });

  expect(counts).toEqual([4, 6, 10, 12]);
});

it('interpolates pure haze between the centers of the blocks of a column', () => {
  const density = replaceHaze(
    buildGrid({width: 1, height: 4}, () => 0),
    Float32Array.of(1, 1, 1, 1),
    {
      ...buildGrid({width: 1, height: 2}, (_, y) => [16, 48][y]),
      areas: Float32Array.of(4, 4),
    },
  );

  expect(getCounts(density)).toEqual([4, 6, 10, 12]);
});

it('keeps the density of the haze right up to a dense line', () => {
  const counts = replaceInRow({
    counts: [1, 3, 0, 500],
    fractions: [1, 1, 1, 0],
    hazeCounts: [8, 4],
    areas: [4, 2],
  });

  expect(counts).toEqual([2, 2, 2, 500]);
});
