import {formatDots, formatPoint} from '../../../components/handles';
import {getBendDefinition} from '../../../engine/bends';
import {compileTransform, transformPoints} from '../../../engine/transform';
import {applyAffine, IDENTITY_AFFINE} from '../../../math/affine';
import {createRandom} from '../../../math/random';
import {getDistance, getLength} from '../../../math/vector';

const LINE_COUNT = 8;
const POINTS_PER_LINE = 24;

/** In units of the affine. Farther points are dropped, and a longer segment is a discontinuity. */
const MAX_RADIUS = 2.2;
const MAX_SEGMENT_LENGTH = 0.6;

const createCoordinates = (count) =>
  Array.from({length: count}, (_, index) => (2 * index) / (count - 1) - 1);

/** The lines of a grid over the square from −1 to 1. None passes through the singular origin. */
const GRID_POINTS = createCoordinates(LINE_COUNT).flatMap((offset) => [
  ...createCoordinates(POINTS_PER_LINE).map((x) => ({x, y: offset})),
  ...createCoordinates(POINTS_PER_LINE).map((y) => ({x: offset, y})),
]);

const isVisible = (point) => getLength(point) < MAX_RADIUS;

/**
 * A grid bent by the real formulas. Stochastic bends scatter it, so it is then drawn as dots.
 * @typedef {{points: import('../../../math/affine').Point[], isDotted: boolean}} BentGrid
 */

/**
 * @param {import('../../../project/types').Bend[]} bends
 * @param {import('../../../math/affine').Affine} affine Not applied to the grid; some bends read it.
 * @returns {BentGrid}
 */
export function createBentGrid(bends, affine) {
  const transform = compileTransform(
    {...affine, bends, post: null},
    createRandom(0),
  );
  return {
    points: transformPoints(
      {...transform, affine: IDENTITY_AFFINE},
      GRID_POINTS,
    ),
    isDotted: bends.some(({type}) => getBendDefinition(type).isStochastic),
  };
}

/**
 * @param {BentGrid} grid
 * @param {import('../../../math/affine').Affine} displayAffine Maps the grid to the screen.
 * @returns {import('../../../math/affine').Point[]} The corners of the grid's bounds on screen.
 */
export function getGridCorners({points}, displayAffine) {
  const visiblePoints = points.filter(isVisible);
  const [xBounds, yBounds] = ['x', 'y'].map((axis) => {
    const coordinates = visiblePoints.map((point) => point[axis]);
    return [Math.min(...coordinates), Math.max(...coordinates)];
  });
  return xBounds.flatMap((x) =>
    yBounds.map((y) => applyAffine(displayAffine, {x, y})),
  );
}

/**
 * @param {BentGrid} grid
 * @param {import('../../../math/affine').Affine} displayAffine Maps the grid to the screen.
 * @returns {string} SVG path data.
 */
export function formatGridPath({points, isDotted}, displayAffine) {
  const convertToScreen = (point) => applyAffine(displayAffine, point);
  if (isDotted) {
    return formatDots(points.filter(isVisible).map(convertToScreen));
  }
  const commands = points.map((point, index) => {
    if (!isVisible(point)) {
      return '';
    }
    const isConnected =
      index % POINTS_PER_LINE > 0 &&
      isVisible(points[index - 1]) &&
      getDistance(points[index - 1], point) < MAX_SEGMENT_LENGTH;
    return `${isConnected ? 'L' : 'M'}${formatPoint(convertToScreen(point))}`;
  });
  return commands.join('');
}
