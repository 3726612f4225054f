import {useEffect, useRef} from 'react';
import useLatestCallback from 'use-latest-callback';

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
 * @param {() => void} [options.onSingleTap] Called once neither a second tap nor a drag has
 *   followed a tap within `DOUBLE_TAP_INTERVAL_MS`.
 * @returns {import('../components/gestures/touch-tracker').TouchListeners}
 */
export function useCameraListeners({size, getCamera, onChange, onSingleTap}) {
  const pendingTapRef = useRef(null);

  const clearPendingTap = useLatestCallback(() => {
    clearTimeout(pendingTapRef.current?.timer);
    pendingTapRef.current = null;
  });
  const reportSingleTap = useLatestCallback(() => {
    clearPendingTap();
    onSingleTap?.();
  });
  useEffect(() => clearPendingTap, [clearPendingTap]);

  return {
    onDragStart() {
      const startCamera = getCamera();
      return (motion) => {
        clearPendingTap();
        onChange(moveCamera(startCamera, size, motion));
      };
    },
    onTap(point) {
      const firstTap = pendingTapRef.current;
      clearPendingTap();
      if (firstTap && getDistance(point, firstTap.point) < sizes.touchTarget) {
        const motion = {
          from: point,
          to: point,
          scale: DOUBLE_TAP_SCALE,
          angle: 0,
        };
        onChange(moveCamera(getCamera(), size, motion));
      } else {
        const timer = setTimeout(reportSingleTap, DOUBLE_TAP_INTERVAL_MS);
        pendingTapRef.current = {point, timer};
      }
    },
  };
}
