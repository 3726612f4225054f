import {measureEvenness} from '../../../lib/engine/density/evenness';
import {buildGrid} from '../../../test/builders/grid';

const SIZE = {width: 3, height: 3};
const CENTER_INDEX = 4;

it('is 1 throughout a uniform grid, including its edges', () => {
  const evenness = measureEvenness(buildGrid(SIZE, () => 7));

  expect([...evenness]).toEqual(Array(9).fill(1));
});

it('is 0 diagonally beside an empty cell', () => {
  const density = buildGrid(SIZE, (x, y) => (x + y === 0 ? 0 : 7));

  expect(measureEvenness(density)[CENTER_INDEX]).toBe(0);
});

it('divides the smallest count of a slope by its mean', () => {
  const density = buildGrid(SIZE, (x) => [2, 8, 14][x]);

  expect(measureEvenness(density)[CENTER_INDEX]).toBe(2 / 8);
});
