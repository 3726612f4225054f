import {
  getAxisVector,
  rotateAffine,
  scaleAffine,
  setAxisVector,
  translateAffine,
} from '../../../engine/affine';
import {addVectors, scaleVector, subtractVectors} from '../../../engine/vector';
import {
  selectBends,
  selectCurrentBendIndex,
  setBendAmount,
  updateFrame,
} from '../../../store/editor';
import {selectSettings} from '../../../store/settings';
import {
  getDraggedBendAmount,
  getWorldOffset,
  snapAxisVector,
} from './drag-geometry';

/**
 * @typedef {object} DragContext
 * @property {import('@reduxjs/toolkit').Store} store
 * @property {import('./frame-geometry').FrameGeometry} frame At the start of the drag.
 * @property {import('../../../components/frames/frame-layout').FrameView} view
 * @property {() => void} onSnap
 * @property {(offset: import('../../../engine/affine').Point) => void} onCornerMove
 */

function createOriginDrag({store, frame, view}) {
  return (motion) => {
    const affine = translateAffine(
      frame.affine,
      getWorldOffset(motion, view.affine),
    );
    store.dispatch(updateFrame(frame.targetId, affine));
  };
}

function createAxisDrag(axis, {store, frame, view, onSnap}) {
  const {isSnappingEnabled} = selectSettings(store.getState());
  const startVector = getAxisVector(frame.affine, axis);
  let previousSnapKeys = snapAxisVector(startVector).snapKeys;
  return (motion) => {
    const offset = scaleVector(
      getWorldOffset(motion, view.affine),
      1 / frame.projection[axis].scale,
    );
    const draggedVector = addVectors(startVector, offset);
    const {vector, snapKeys} = isSnappingEnabled
      ? snapAxisVector(draggedVector)
      : {vector: draggedVector, snapKeys: []};
    if (snapKeys.some((key) => !previousSnapKeys.includes(key))) {
      onSnap();
    }
    previousSnapKeys = snapKeys;
    store.dispatch(
      updateFrame(frame.targetId, setAxisVector(frame.affine, axis, vector)),
    );
  };
}

function createCornerDrag({store, frame: {targetId, layout}, onCornerMove}) {
  const bendIndex = selectCurrentBendIndex(store.getState(), targetId);
  const bend = selectBends(store.getState(), targetId)[bendIndex];
  return (motion) => {
    const amount = getDraggedBendAmount(bend.amount, layout, motion);
    onCornerMove(subtractVectors(motion.to, motion.from));
    store.dispatch(setBendAmount({targetId, bendIndex, amount}));
  };
}

function createPinch({store, frame}) {
  return ({scale, angle}) => {
    const affine = scaleAffine(rotateAffine(frame.affine, angle), scale);
    store.dispatch(updateFrame(frame.targetId, affine));
  };
}

/**
 * For each handle, and for two fingers: creates the function that turns their motion into edits.
 * @type {Record<string, (context: DragContext) =>
 *   (motion: import('../../../components/gestures/touch-tracker').Motion) => void>}
 */
export const DRAG_FACTORIES = {
  origin: createOriginDrag,
  x: (context) => createAxisDrag('x', context),
  y: (context) => createAxisDrag('y', context),
  corner: createCornerDrag,
  pinch: createPinch,
};
