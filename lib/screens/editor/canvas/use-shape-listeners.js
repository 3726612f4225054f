import {useState} from 'react';
import {useStore} from 'react-redux';

import {useServices} from '../../../hooks';
import {
  selectBends,
  selectEditedAffine,
  selectProject,
  selectSelectedTargetId,
  selectTargetIds,
  setOpenSheet,
  setSelectedTarget,
} from '../../../store/editor';
import {DRAG_FACTORIES} from './handle-drags';
import {findHandlesAt, resolveHandleGeometry} from './handle-geometry';

/** An edit from elsewhere, such as an undo by a second pointer, may remove what is being dragged. */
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
 * @param {import('../../../components/handles/handle-layout').HandleView} view
 * @returns {{
 *   listeners: import('../../../components/gestures/touch-tracker').TouchListeners,
 *   pinnedProjection: import('./handle-geometry').PinnedProjection | null,
 *   cornerOffset: import('../../../math/affine').Point | null,
 * }} `cornerOffset` is the travel of the corner handle while it is dragged.
 */
export function useShapeListeners(view) {
  const store = useStore();
  const {deviceCapabilities} = useServices();
  const [pinnedProjection, setPinnedProjection] = useState(null);
  const [cornerOffset, setCornerOffset] = useState(null);

  function hitTestHandles(point) {
    const state = store.getState();
    const selectedId = selectSelectedTargetId(state);
    const geometries = selectTargetIds(state).map((targetId) =>
      resolveHandleGeometry(
        {targetId, affine: selectEditedAffine(state, targetId)},
        view,
        targetId === selectedId ? pinnedProjection : null,
      ),
    );
    const selectedGeometry = geometries.find(
      (geometry) => geometry.targetId === selectedId,
    );
    const hits = findHandlesAt(geometries, selectedId, point);
    const selectedHit = hits.find((hit) => hit.geometry === selectedGeometry);
    const [nearestHit] = [...hits].sort(
      (first, second) => first.distance - second.distance,
    );
    return {selectedGeometry, hits, selectedHit, nearestHit};
  }

  function openBendsSheet(targetId) {
    // The open sheet can show an affine as selected that is not the stored selection.
    store.dispatch(setSelectedTarget(targetId));
    store.dispatch(setOpenSheet('bends'));
  }

  function startDrag({geometry, handle}) {
    const {targetId, projection} = geometry;
    if (
      handle === 'corner' &&
      selectBends(store.getState(), targetId).length === 0
    ) {
      openBendsSheet(targetId);
      return () => {};
    }
    store.dispatch(setSelectedTarget(targetId));
    setPinnedProjection({targetId, view, projection, isDragging: true});
    return DRAG_FACTORIES[handle]({
      store,
      geometry,
      view,
      onSnap: deviceCapabilities.triggerHapticTick,
      onCornerMove: setCornerOffset,
    });
  }

  const listeners = {
    onDragStart(points) {
      const {selectedGeometry, selectedHit, nearestHit} = hitTestHandles(
        points[0],
      );
      const hit =
        points.length > 1
          ? {geometry: selectedGeometry, handle: 'pinch'}
          : (selectedHit ?? nearestHit);
      if (!hit?.geometry) {
        return null;
      }
      // Until the pointer moves, the touch can still be a tap or the start of a pinch.
      let handleMotion = null;
      return stopAfterOtherEdit(store, (motion) => {
        handleMotion ??= startDrag(hit);
        handleMotion(motion);
      });
    },
    onTap(point) {
      const {hits, selectedHit, nearestHit} = hitTestHandles(point);
      if (selectedHit?.handle === 'corner') {
        openBendsSheet(selectedHit.geometry.targetId);
      } else if (nearestHit) {
        const hit = selectedHit
          ? hits[(hits.indexOf(selectedHit) + 1) % hits.length]
          : nearestHit;
        store.dispatch(setSelectedTarget(hit.geometry.targetId));
      }
    },
    onEnd() {
      setPinnedProjection((pinned) => pinned && {...pinned, isDragging: false});
      setCornerOffset(null);
    },
  };

  return {listeners, pinnedProjection, cornerOffset};
}
