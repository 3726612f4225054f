import {useState} from 'react';
import {useStore} from 'react-redux';

import {useServices} from '../../../hooks';
import {LENS_ID} from '../../../project/limits';
import {
  selectBends,
  selectEditedAffines,
  selectProject,
  selectSelectedTargetId,
  setOpenSheet,
  setSelectedTarget,
} from '../../../store/editor';
import {createHandleDrag} from './handle-drags';
import {findHandlesAt, resolveHandleGeometries} from './handle-geometry';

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
    const geometries = resolveHandleGeometries(
      selectEditedAffines(state),
      selectedId,
      view,
      pinnedProjection,
    );
    return {
      geometries,
      selectedGeometry: geometries.find(
        ({targetId}) => targetId === selectedId,
      ),
      hits: findHandlesAt(geometries, selectedId, point),
    };
  }

  function openBendsSheet(targetId) {
    // The open sheet can show a target as selected that is not the stored selection.
    store.dispatch(setSelectedTarget(targetId));
    store.dispatch(setOpenSheet('bends'));
  }

  function startDrag({geometry, handle}) {
    const {targetId, projection, layout} = geometry;
    // The Lens has only one bend, so a drag cannot blend one in.
    if (
      handle === 'corner' &&
      targetId === LENS_ID &&
      selectBends(store.getState(), targetId).length === 0
    ) {
      openBendsSheet(targetId);
      return () => {};
    }
    store.dispatch(setSelectedTarget(targetId));
    setPinnedProjection({
      targetId,
      view,
      projection,
      startLayout: layout,
      isDragging: true,
    });
    return createHandleDrag(handle, {
      store,
      geometry,
      view,
      onSnap: deviceCapabilities.triggerHapticTick,
      onCornerMove: setCornerOffset,
    });
  }

  const listeners = {
    onDragStart(points) {
      const {selectedGeometry, hits} = hitTestHandles(points[0]);
      const hit =
        points.length > 1
          ? {geometry: selectedGeometry, handle: 'pinch'}
          : hits[0];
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
      const {geometries, selectedGeometry, hits} = hitTestHandles(point);
      if (hits.length === 0) {
        return;
      }
      const [{geometry, handle}] = hits;
      if (geometry !== selectedGeometry) {
        store.dispatch(setSelectedTarget(geometry.targetId));
      } else if (handle === 'corner') {
        openBendsSheet(geometry.targetId);
      } else {
        const overlapping = geometries.filter((other) =>
          hits.some((hit) => hit.geometry === other),
        );
        const nextIndex =
          (overlapping.indexOf(geometry) + 1) % overlapping.length;
        store.dispatch(setSelectedTarget(overlapping[nextIndex].targetId));
      }
    },
    onEnd() {
      setPinnedProjection((pinned) => pinned && {...pinned, isDragging: false});
      setCornerOffset(null);
    },
  };

  return {listeners, pinnedProjection, cornerOffset};
}
