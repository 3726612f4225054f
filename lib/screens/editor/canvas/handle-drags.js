import {createBend} from '../../../engine/bends';
import {
  getAxisVector,
  rotateAffine,
  scaleAffine,
  setAxisVector,
  translateAffine,
} from '../../../math/affine';
import {roundToDecimals} from '../../../math/scalar';
import {addVectors, scaleVector, subtractVectors} from '../../../math/vector';
import {
  selectBends,
  selectCurrentBendIndex,
  selectIsFineDragEnabled,
  setCurrentBend,
  updateBend,
  updateEditedAffine,
  updateMove,
} from '../../../store/editor';
import {selectSettings} from '../../../store/settings';
import {
  getDraggedBendAmount,
  getWorldOffset,
  scaleMotion,
  snapAxisVector,
} from './drag-geometry';

/** The fraction of the pointers' motion that a fine drag applies. */
const FINE_DRAG_GAIN = 0.1;

/** The bend that the corner handle adds to a Move without bends. */
const FIRST_BEND_TYPE = 'swirl';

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
  const isSnappingEnabled =
    selectSettings(store.getState()).isSnappingEnabled &&
    !selectIsFineDragEnabled(store.getState());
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

/** Blends from linear into the first bend, so that the image changes gradually and keeps its size. */
const createFirstBends = (amount) => [
  {
    ...createBend('linear'),
    amount: roundToDecimals(Math.max(0, 1 - Math.abs(amount)), 2),
  },
  {...createBend(FIRST_BEND_TYPE), amount},
];

function createCornerDrag({store, geometry: {targetId, layout}, onCornerMove}) {
  const bendIndex = selectCurrentBendIndex(store.getState(), targetId);
  const bend = selectBends(store.getState(), targetId)[bendIndex];
  if (!bend) {
    store.dispatch(setCurrentBend({targetId, type: FIRST_BEND_TYPE}));
  }
  return (motion) => {
    const amount = getDraggedBendAmount(bend?.amount ?? 0, layout, motion);
    onCornerMove(subtractVectors(motion.to, motion.from));
    store.dispatch(
      bend
        ? updateBend({targetId, bendIndex, amount})
        : updateMove({moveId: targetId, bends: createFirstBends(amount)}),
    );
  };
}

function createPinch({store, geometry}) {
  return ({scale, angle}) => {
    const affine = scaleAffine(rotateAffine(geometry.affine, angle), scale);
    store.dispatch(updateEditedAffine(geometry.targetId, affine));
  };
}

const DRAG_FACTORIES = {
  origin: createOriginDrag,
  x: (context) => createAxisDrag('x', context),
  y: (context) => createAxisDrag('y', context),
  corner: createCornerDrag,
  pinch: createPinch,
};

/**
 * @param {'origin' | 'x' | 'y' | 'corner' | 'pinch'} handle `pinch` stands for two pointers.
 * @param {DragContext} context
 * @returns {(motion: import('../../../components/gestures/touch-tracker').Motion) => void} Turns
 *   the motion of the pointers into edits.
 */
export function createHandleDrag(handle, context) {
  const handleMotion = DRAG_FACTORIES[handle](context);
  return selectIsFineDragEnabled(context.store.getState())
    ? (motion) => handleMotion(scaleMotion(motion, FINE_DRAG_GAIN))
    : handleMotion;
}
