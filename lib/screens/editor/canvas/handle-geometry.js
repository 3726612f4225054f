import {
  createProjection,
  isInsideBounds,
  isLayoutUsable,
  layoutHandles,
} from '../../../components/handles';
import {TAU} from '../../../math/scalar';
import {
  addVectors,
  createPolarVector,
  getDistance,
  ZERO_VECTOR,
} from '../../../math/vector';

/** A little more than half a touch target. */
const HIT_RADIUS = 30;

/** An unselected origin is hidden by a handle that is nearer than this many points. */
const MIN_ORIGIN_DISTANCE = 22;

/** Less than `HIT_RADIUS`, so that taps still cycle through origins that coincide. */
const DISPLACEMENT_STEP = 28;
const DIRECTION_COUNT = 6;

/** The offsets that a hidden origin tries, nearest first. They start up and to the left. */
const DISPLACEMENTS = [
  ZERO_VECTOR,
  ...[1, 2, 3].flatMap((ring) =>
    Array.from({length: DIRECTION_COUNT * ring}, (_, index) =>
      createPolarVector(
        ring * DISPLACEMENT_STEP,
        TAU * (5 / 8 + index / (DIRECTION_COUNT * ring)),
      ),
    ),
  ),
];

/**
 * The projection of the last drag. It outlasts the drag, so that nothing jumps on release.
 * @typedef {object} PinnedProjection
 * @property {string} targetId
 * @property {import('../../../components/handles/handle-layout').HandleView} view
 * @property {import('../../../components/handles/handle-layout').Projection} projection
 * @property {import('../../../components/handles/handle-layout').HandleLayout} startLayout
 * @property {boolean} isDragging
 */

/**
 * @typedef {object} HandleGeometry
 * @property {string} targetId
 * @property {import('../../../math/affine').Affine} affine
 * @property {import('../../../components/handles/handle-layout').Projection} projection
 * @property {import('../../../components/handles/handle-layout').HandleLayout} layout
 */

/**
 * @param {{targetId: string, affine: import('../../../math/affine').Affine}} target
 * @param {import('../../../components/handles/handle-layout').HandleView} view
 * @param {PinnedProjection | null} pinned
 * @returns {HandleGeometry} With the pinned projection while that is dragged or usable.
 */
export function resolveHandleGeometry({targetId, affine}, view, pinned) {
  const isPinned =
    pinned?.targetId === targetId &&
    (pinned.isDragging ||
      (pinned.view === view &&
        isLayoutUsable(
          layoutHandles(affine, view, pinned.projection),
          view.bounds,
        )));
  const projection = isPinned
    ? pinned.projection
    : createProjection(affine, view);
  return {
    targetId,
    affine,
    projection,
    layout: layoutHandles(affine, view, projection),
  };
}

/** Returns `geometry`, displaced if one of the points `obstacles` would hide its origin. */
function avoidObstacles(geometry, obstacles, view) {
  const isFree = (point) =>
    isInsideBounds(point, view.bounds) &&
    obstacles.every(
      (obstacle) => getDistance(point, obstacle) >= MIN_ORIGIN_DISTANCE,
    );
  const displacement =
    DISPLACEMENTS.find((offset) =>
      isFree(addVectors(geometry.layout.origin, offset)),
    ) ?? ZERO_VECTOR;
  const projection = {
    ...geometry.projection,
    originOffset: addVectors(geometry.projection.originOffset, displacement),
  };
  return {
    ...geometry,
    projection,
    layout: layoutHandles(geometry.affine, view, projection),
  };
}

/**
 * Lays out the handles of every target, so that no origin lies under a selected handle or under
 * another origin. The unselected handles stay where they are during a drag.
 * @param {{targetId: string, affine: import('../../../math/affine').Affine}[]} targets
 * @param {string} selectedTargetId
 * @param {import('../../../components/handles/handle-layout').HandleView} view
 * @param {PinnedProjection | null} pinned
 * @returns {HandleGeometry[]} In the order of `targets`.
 */
export function resolveHandleGeometries(
  targets,
  selectedTargetId,
  view,
  pinned,
) {
  const selectedTarget = targets.find(
    ({targetId}) => targetId === selectedTargetId,
  );
  if (!selectedTarget) {
    return [];
  }
  const selectedGeometry = resolveHandleGeometry(selectedTarget, view, pinned);
  const obstacles = Object.values(
    pinned?.isDragging ? pinned.startLayout : selectedGeometry.layout,
  );
  return targets.map((target) => {
    if (target === selectedTarget) {
      return selectedGeometry;
    }
    const geometry = avoidObstacles(
      resolveHandleGeometry(target, view, null),
      obstacles,
      view,
    );
    obstacles.push(geometry.layout.origin);
    return geometry;
  });
}

/**
 * @param {HandleGeometry[]} geometries
 * @param {string} selectedTargetId Only this target has a corner handle.
 * @param {import('../../../math/affine').Point} point
 * @returns {{geometry: HandleGeometry, handle: string}[]} The handles under `point`, nearest first,
 *   except that the small arrow tips of unselected targets come last.
 */
export function findHandlesAt(geometries, selectedTargetId, point) {
  return geometries
    .flatMap((geometry) =>
      Object.entries(geometry.layout).map(([handle, position]) => ({
        geometry,
        handle,
        distance: getDistance(position, point),
        isMinor: handle !== 'origin' && geometry.targetId !== selectedTargetId,
      })),
    )
    .filter(
      ({handle, distance, isMinor}) =>
        distance <= HIT_RADIUS && !(isMinor && handle === 'corner'),
    )
    .sort(
      (first, second) =>
        first.isMinor - second.isMinor || first.distance - second.distance,
    );
}
