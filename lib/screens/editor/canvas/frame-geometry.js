import {
  createProjection,
  isLayoutUsable,
  layoutFrame,
} from '../../../components/frames';
import {getDistance} from '../../../engine/vector';

/** A little more than half a touch target. */
const HIT_RADIUS = 28;

/**
 * The projection of the last drag. It outlasts the drag, so that nothing jumps on release.
 * @typedef {object} HeldProjection
 * @property {string} targetId
 * @property {import('../../../components/frames/frame-layout').FrameView} view
 * @property {import('../../../components/frames/frame-layout').Projection} projection
 * @property {boolean} isDragging
 */

/**
 * @typedef {object} FrameGeometry
 * @property {string} targetId
 * @property {import('../../../engine/affine').Affine} affine
 * @property {import('../../../components/frames/frame-layout').Projection} projection
 * @property {import('../../../components/frames/frame-layout').FrameLayout} layout
 */

/**
 * @param {{targetId: string, affine: import('../../../engine/affine').Affine}} frame
 * @param {import('../../../components/frames/frame-layout').FrameView} view
 * @param {HeldProjection | null} held
 * @returns {FrameGeometry} With the held projection while that is dragged or usable.
 */
export function resolveFrameGeometry({targetId, affine}, view, held) {
  const isHeld =
    held?.targetId === targetId &&
    (held.isDragging ||
      (held.view === view &&
        isLayoutUsable(
          layoutFrame(affine, view, held.projection),
          view.bounds,
        )));
  const projection = isHeld ? held.projection : createProjection(affine, view);
  return {
    targetId,
    affine,
    projection,
    layout: layoutFrame(affine, view, projection),
  };
}

/**
 * @param {FrameGeometry[]} frames
 * @param {string} selectedTargetId Only this frame has a corner handle.
 * @param {import('../../../engine/affine').Point} point
 * @returns {{frame: FrameGeometry, handle: string, distance: number}[]} The nearest handle of each
 *   frame that has one under `point`, in the order of `frames`.
 */
export function findHandlesAt(frames, selectedTargetId, point) {
  return frames.flatMap((frame) =>
    Object.entries(frame.layout)
      .filter(
        ([handle]) =>
          handle !== 'corner' || frame.targetId === selectedTargetId,
      )
      .map(([handle, position]) => ({
        frame,
        handle,
        distance: getDistance(position, point),
      }))
      .filter(({distance}) => distance <= HIT_RADIUS)
      .sort((first, second) => first.distance - second.distance)
      .slice(0, 1),
  );
}
