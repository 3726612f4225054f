import {createSimilarity} from '../../lib/math/affine';
import {TAU} from '../../lib/math/scalar';
import {createMove, createProject} from '../../lib/project/create-project';

/** Builds `moveCount` half-size Moves with their origins on a circle. */
function buildMoves(moveCount) {
  return Array.from({length: moveCount}, (_, index) => {
    const angle = (TAU * index) / moveCount;
    return createMove({
      id: `move-${index + 1}`,
      ...createSimilarity({
        scale: 0.5,
        x: 0.4 * Math.cos(angle),
        y: 0.4 * Math.sin(angle),
      }),
      colorIndex: index / moveCount,
    });
  });
}

/**
 * Builds a valid project whose Moves have the ids `move-1`, `move-2` and so on.
 * @param {Partial<import('../../lib/project/types').Project> & {moveCount?: number}} [fields]
 * @returns {import('../../lib/project/types').Project}
 */
export function buildProject({moveCount = 3, ...fields} = {}) {
  return createProject({
    id: 'project-1',
    name: 'Test piece',
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    moves: buildMoves(moveCount),
    ...fields,
  });
}

/**
 * Builds a Move that sends every point to (x, y).
 * @param {{x: number, y: number} & Partial<import('../../lib/project/types').Move>} fields
 * @returns {import('../../lib/project/types').Move}
 */
export function buildDotMove({x, y, ...fields}) {
  return createMove({
    id: `dot ${x} ${y}`,
    ...createSimilarity({scale: 0, x, y}),
    colorSpeed: 1,
    ...fields,
  });
}

/**
 * @param {...string} colors Spaced evenly.
 * @returns {import('../../lib/project/types').Palette}
 */
export function buildPalette(...colors) {
  const stops = colors.map((color, index) => ({
    pos: index / (colors.length - 1),
    color,
  }));
  return {name: 'Test palette', stops};
}
