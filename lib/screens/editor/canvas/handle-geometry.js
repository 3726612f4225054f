import {
  createProjection,
  isLayoutUsable,
  layoutHandles,
} from '../../../components/handles';
import {getDistance} from '../../../math/vector';

/** A little more than half a touch target. */
const HIT_RADIUS = 28;

/**
 * The projection of the last drag. It outlasts the drag, so that nothing jumps on release.
 * @typedef {object} PinnedProjection
 * @property {string} targetId
 * @property {import('../../../components/handles/handle-layout').HandleView} view
 * @property {import('../../../components/handles/handle-layout').Projection} projection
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
 * @param {{targetId: string, affine: import('../../../math/affine').Affine}} affine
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

/**
 * @param {HandleGeometry[]} geometries
 * @param {string} selectedTargetId Only this affine has a corner handle.
 * @param {import('../../../math/affine').Point} point
 * @returns {{geometry: HandleGeometry, handle: string, distance: number}[]} The nearest handle of each
 *   affine that has one under `point`, in the order of `geometries`.
 */
export function findHandlesAt(geometries, selectedTargetId, point) {
  return geometries.flatMap((geometry) =>
    Object.entries(geometry.layout)
      .filter(
        ([handle]) =>
          handle !== 'corner' || geometry.targetId === selectedTargetId,
      )
      .map(([handle, position]) => ({
        geometry,
        handle,
        distance: getDistance(position, point),
      }))
      .filter(({distance}) => distance <= HIT_RADIUS)
      .sort((first, second) => first.distance - second.distance)
      .slice(0, 1),
  );
}
