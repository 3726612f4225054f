import {createContext, useContext, useEffect, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {getDistance} from '../../math/vector';
import {DOUBLE_TAP_INTERVAL_MS, sizes} from '../../theme';
import TouchBlocker from './TouchBlocker';

/** The longest distance between the two taps of a double tap, in points. */
const DOUBLE_TAP_RADIUS = sizes.touchTarget;

const AcceptTapContext = createContext(() => true);

const getBlockerBounds = ({x, y}) => ({
  left: x - DOUBLE_TAP_RADIUS,
  top: y - DOUBLE_TAP_RADIUS,
  width: 2 * DOUBLE_TAP_RADIUS,
  height: 2 * DOUBLE_TAP_RADIUS,
});

/**
 * @param {() => void} onPress
 * @param {boolean} [isRepeatable] Whether every tap calls `onPress`, as on a stepper or Undo.
 * @returns {(event?: object) => void} A press handler that calls `onPress` once for a double tap.
 *   A press by a screen reader, a keyboard or the back button has no position and always passes.
 */
export function useGuardedPress(onPress, isRepeatable = false) {
  const acceptTap = useContext(AcceptTapContext);
  return (event) => {
    const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
    const hasPosition = x > 0 || y > 0;
    if (!hasPosition || acceptTap({x, y}, isRepeatable)) {
      onPress();
    }
  };
}

/**
 * Covers the position of each guarded tap in `children` for `DOUBLE_TAP_INTERVAL_MS`, so that a
 * second tap reaches neither the same control nor a view that has replaced it.
 */
export default function DoubleTapGuard({children}) {
  const [blockedPoint, setBlockedPoint] = useState(null);

  useEffect(() => {
    if (!blockedPoint) {
      return undefined;
    }
    const timer = setTimeout(
      () => setBlockedPoint(null),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [blockedPoint]);

  const acceptTap = useLatestCallback((point, isRepeatable) => {
    // On a busy JavaScript thread, the second touch starts before the blocker is mounted.
    if (blockedPoint && getDistance(point, blockedPoint) < DOUBLE_TAP_RADIUS) {
      return false;
    }
    if (!isRepeatable) {
      setBlockedPoint(point);
    }
    return true;
  });

  return (
    <AcceptTapContext value={acceptTap}>
      {children}
      {blockedPoint && (
        <TouchBlocker
          testID="double-tap-guard"
          bounds={getBlockerBounds(blockedPoint)}
        />
      )}
    </AcceptTapContext>
  );
}
