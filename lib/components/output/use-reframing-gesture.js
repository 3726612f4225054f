import {useRef, useState} from 'react';

import {useCameraListeners, useServices, useSetting} from '../../hooks';
import {subtractVectors} from '../../math/vector';
import {getVisualCenter, snapToCenter} from '../../project/framing';

/** The distance from the center within which a drag snaps, in points. */
const SNAP_DISTANCE = 8;

/** @typedef {import('../../engine/camera').Camera} Camera */

/**
 * Holds the camera of a gesture on a crop that is centered in its touch area.
 * @param {object} options
 * @param {import('../../engine/camera').Size} options.areaSize
 * @param {import('../../engine/camera').Size} options.cropSize
 * @param {Camera} options.camera The camera before the gesture.
 * @param {import('../../engine/fit-camera').Bounds} [options.bounds]
 * @param {(camera: Camera) => void} options.onCameraChange Called when the gesture ends.
 * @returns {{
 *   gesture: ReturnType<typeof snapToCenter> | null,
 *   listeners: import('../gestures/touch-tracker').TouchListeners,
 * }}
 */
export function useReframingGesture({
  areaSize,
  cropSize,
  camera,
  bounds,
  onCameraChange,
}) {
  const {deviceCapabilities} = useServices();
  const [isSnappingEnabled] = useSetting('isSnappingEnabled');
  const [gesture, setGesture] = useState(null);
  // The last motion and the end of a gesture can arrive without a render between them.
  const gestureRef = useRef(null);

  function updateGesture(nextGesture) {
    gestureRef.current = nextGesture;
    setGesture(nextGesture);
  }

  function snapCamera(movedCamera) {
    const tolerance = SNAP_DISTANCE / Math.min(cropSize.width, cropSize.height);
    const snapped =
      bounds && isSnappingEnabled
        ? snapToCenter(movedCamera, getVisualCenter(bounds), tolerance)
        : {camera: movedCamera, snappedAxes: []};
    if (snapped.snappedAxes.length > gestureRef.current?.snappedAxes.length) {
      deviceCapabilities.triggerHapticTick();
    }
    updateGesture(snapped);
  }

  const cameraListeners = useCameraListeners({
    size: cropSize,
    getCamera: () => gestureRef.current?.camera ?? camera,
    onChange: snapCamera,
  });

  const convertToCrop = (point) =>
    subtractVectors(point, {
      x: (areaSize.width - cropSize.width) / 2,
      y: (areaSize.height - cropSize.height) / 2,
    });

  const listeners = {
    ...cameraListeners,
    onDragStart(points) {
      const handleMotion = cameraListeners.onDragStart(points);
      return ({from, to, ...motion}) =>
        handleMotion({
          ...motion,
          from: convertToCrop(from),
          to: convertToCrop(to),
        });
    },
    onTap: (point) => cameraListeners.onTap(convertToCrop(point)),
    onEnd() {
      cameraListeners.onEnd?.();
      if (gestureRef.current) {
        onCameraChange(gestureRef.current.camera);
        updateGesture(null);
      }
    },
  };
  return {gesture, listeners};
}
