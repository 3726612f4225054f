import {
  getAxisVector,
  rotateAffine,
  scaleAffine,
  setAxisVector,
  translateAffine,
} from '../../../math/affine';
import {addVectors, scaleVector, subtractVectors} from '../../../math/vector';
import {
  selectBends,
  selectCurrentBendIndex,
  setBendAmount,
  updateEditedAffine,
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
 * @property {import('./handle-geometry').HandleGeometry} geometry The handles at the start of the drag.
 * @property {import('../../../components/handles/handle-layout').HandleView} view
 * @property {() => void} onSnap
 * @property {(offset: import('../../../math/affine').Point) => void} onCornerMove
 */

function createOriginDrag({store, geometry, view}) {
  return (motion) => {
    const affine = translateAffine(
      geometry.affine,
      getWorldOffset(motion, view.affine),
    );
    store.dispatch(updateEditedAffine(geometry.targetId, affine));
  };
}

function createAxisDrag(axis, {store, geometry, view, onSnap}) {
  const {isSnappingEnabled} = selectSettings(store.getState());
  const startVector = getAxisVector(geometry.affine, axis);
  let previousSnapKeys = snapAxisVector(startVector).snapKeys;
  return (motion) => {
    const offset = scaleVector(
      getWorldOffset(motion, view.affine),
      1 / geometry.projection[axis].scale,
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
      updateEditedAffine(
        geometry.targetId,
        setAxisVector(geometry.affine, axis, vector),
      ),
    );
  };
}

function createCornerDrag({store, geometry: {targetId, layout}, onCornerMove}) {
  const bendIndex = selectCurrentBendIndex(store.getState(), targetId);
  const bend = selectBends(store.getState(), targetId)[bendIndex];
  return (motion) => {
    const amount = getDraggedBendAmount(bend.amount, layout, motion);
    onCornerMove(subtractVectors(motion.to, motion.from));
    store.dispatch(setBendAmount({targetId, bendIndex, amount}));
  };
}

function createPinch({store, geometry}) {
  return ({scale, angle}) => {
    const affine = scaleAffine(rotateAffine(geometry.affine, angle), scale);
    store.dispatch(updateEditedAffine(geometry.targetId, affine));
  };
}

/**
 * For each handle, and for two pointers: creates the function that turns their motion into edits.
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
