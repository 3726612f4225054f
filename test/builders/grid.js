import {createGrid} from '../../lib/engine/grid';
import {getToneSettings} from '../../lib/engine/tone';
import {buildProject} from './project';

/**
 * @param {{width: number, height: number}} size
 * @param {(x: number, y: number) => number} getCount
 * @param {(x: number, y: number) => number[]} [getColor] The mean red, green and blue of a cell.
 * @returns {import('../../lib/engine/grid').Grid}
 */
export function buildGrid(size, getCount, getColor = () => [200, 100, 40]) {
  const grid = createGrid(size);
  for (let index = 0; index < size.width * size.height; index++) {
    const position = [index % size.width, Math.floor(index / size.width)];
    const count = getCount(...position);
    grid.values.set(
      [...getColor(...position), 1].map((value) => value * count),
      4 * index,
    );
  }
  return grid;
}

/**
 * @param {import('../../lib/engine/grid').Grid} grid
 * @returns {number[]} The count, or the alpha, of each cell.
 */
export function getCounts({values}) {
  return Array.from(values).filter((_, index) => index % 4 === 3);
}

/**
 * @param {Partial<import('../../lib/engine/tone').Tone>} [fields]
 * @returns {import('../../lib/engine/tone').Tone} Without `fields`, a count of 3 has the alpha
 *   log(4) / log(16) = 0.5, and a count of 15 the alpha 1.
 */
export function buildTone(fields) {
  return {
    ...getToneSettings(buildProject({brightness: 1, gamma: 1})),
    countScale: 1,
    maxCount: 15,
    ...fields,
  };
}
