import {useRef} from 'react';

import {getDistance} from '../math/vector';
import {moveCamera} from '../project/camera-edits';
import {DOUBLE_TAP_INTERVAL_MS, sizes} from '../theme';

const DOUBLE_TAP_SCALE = 2;

/**
 * Drag, pinch, twist and double tap as camera moves.
 * @param {object} options
 * @param {import('../engine/camera').Size} options.size The size of the view, in points.
 * @param {() => import('../engine/camera').Camera} options.getCamera
 * @param {(camera: import('../engine/camera').Camera) => void} options.onChange
 * @returns {import('../components/gestures/touch-tracker').TouchListeners}
 */
export function useCameraListeners({size, getCamera, onChange}) {
  const lastTapRef = useRef(null);
  return {
    onDragStart() {
      const startCamera = getCamera();
      return (motion) => onChange(moveCamera(startCamera, size, motion));
    },
    onTap(point) {
      const lastTap = lastTapRef.current;
      const isDoubleTap =
        lastTap !== null &&
        Date.now() - lastTap.time < DOUBLE_TAP_INTERVAL_MS &&
        getDistance(point, lastTap.point) < sizes.touchTarget;
      lastTapRef.current = isDoubleTap ? null : {point, time: Date.now()};
      if (isDoubleTap) {
        const motion = {
          from: point,
          to: point,
          scale: DOUBLE_TAP_SCALE,
          angle: 0,
        };
        onChange(moveCamera(getCamera(), size, motion));
      }
    },
  };
}
