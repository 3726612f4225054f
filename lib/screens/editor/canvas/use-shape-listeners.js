import {useState} from 'react';
import {useStore} from 'react-redux';

import {useServices} from '../../../components';
import {
  selectBends,
  selectFrameAffine,
  selectProject,
  selectSelectedTargetId,
  selectTargetIds,
  setOpenSheet,
  setSelectedTarget,
} from '../../../store/editor';
import {DRAG_FACTORIES} from './frame-drags';
import {findHandlesAt, resolveFrameGeometry} from './frame-geometry';

/** An edit from elsewhere, such as an undo by a second finger, may remove what is being dragged. */
function stopAfterOtherEdit(store, handleMotion) {
  let expectedProject = selectProject(store.getState());
  return (motion) => {
    if (selectProject(store.getState()) === expectedProject) {
      handleMotion(motion);
      expectedProject = selectProject(store.getState());
    }
  };
}

/**
 * The touches of Shape mode. It reads the store without subscribing, so that a drag does not
 * render the caller again.
 * @param {import('../../../components/frames/frame-layout').FrameView} view
 * @returns {{
 *   listeners: import('../../../components/gestures/touch-tracker').TouchListeners,
 *   heldProjection: import('./frame-geometry').HeldProjection | null,
 *   cornerOffset: import('../../../engine/affine').Point | null,
 * }} `cornerOffset` is the travel of the corner handle while it is dragged.
 */
export function useShapeListeners(view) {
  const store = useStore();
  const {deviceCapabilities} = useServices();
  const [heldProjection, setHeldProjection] = useState(null);
  const [cornerOffset, setCornerOffset] = useState(null);

  function hitTestFrames(point) {
    const state = store.getState();
    const selectedId = selectSelectedTargetId(state);
    const frames = selectTargetIds(state).map((targetId) =>
      resolveFrameGeometry(
        {targetId, affine: selectFrameAffine(state, targetId)},
        view,
        targetId === selectedId ? heldProjection : null,
      ),
    );
    const selectedFrame = frames.find((frame) => frame.targetId === selectedId);
    const hits = findHandlesAt(frames, selectedId, point);
    const selectedHit = hits.find((hit) => hit.frame === selectedFrame);
    const [nearestHit] = [...hits].sort(
      (first, second) => first.distance - second.distance,
    );
    return {selectedFrame, hits, selectedHit, nearestHit};
  }

  function openBendsSheet(targetId) {
    // The open sheet can show a frame as selected that is not the stored selection.
    store.dispatch(setSelectedTarget(targetId));
    store.dispatch(setOpenSheet('bends'));
  }

  function startDrag({frame, handle}) {
    const {targetId, projection} = frame;
    if (
      handle === 'corner' &&
      selectBends(store.getState(), targetId).length === 0
    ) {
      openBendsSheet(targetId);
      return () => {};
    }
    store.dispatch(setSelectedTarget(targetId));
    setHeldProjection({targetId, view, projection, isDragging: true});
    return DRAG_FACTORIES[handle]({
      store,
      frame,
      view,
      onSnap: deviceCapabilities.triggerHapticTick,
      onCornerMove: setCornerOffset,
    });
  }

  const listeners = {
    onGrab(points) {
      const {selectedFrame, selectedHit, nearestHit} = hitTestFrames(points[0]);
      const hit =
        points.length > 1
          ? {frame: selectedFrame, handle: 'pinch'}
          : (selectedHit ?? nearestHit);
      if (!hit?.frame) {
        return null;
      }
      // Until the finger moves, the touch can still be a tap or the start of a pinch.
      let handleMotion = null;
      return stopAfterOtherEdit(store, (motion) => {
        handleMotion ??= startDrag(hit);
        handleMotion(motion);
      });
    },
    onTap(point) {
      const {hits, selectedHit, nearestHit} = hitTestFrames(point);
      if (selectedHit?.handle === 'corner') {
        openBendsSheet(selectedHit.frame.targetId);
      } else if (nearestHit) {
        const hit = selectedHit
          ? hits[(hits.indexOf(selectedHit) + 1) % hits.length]
          : nearestHit;
        store.dispatch(setSelectedTarget(hit.frame.targetId));
      }
    },
    onEnd() {
      setHeldProjection((held) => held && {...held, isDragging: false});
      setCornerOffset(null);
    },
  };

  return {listeners, heldProjection, cornerOffset};
}
