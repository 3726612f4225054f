import {useCallback, useRef} from 'react';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';

import {IDENTITY_AFFINE} from '../math/affine';
import {TRANSITION_MS} from '../theme';

/** @typedef {import('../math/affine').Affine} Affine */

/** A change that follows the previous one within this time belongs to a gesture. */
const GESTURE_INTERVAL_MS = 150;

/** The timing of a view's transition, and of the sheet and the layers that move with it. */
export const TRANSITION_TIMING = {
  duration: TRANSITION_MS,
  easing: Easing.out(Easing.cubic),
};

/**
 * @param {Affine} from The view affine for which a layer is laid out.
 * @param {Affine} to The view affine on display. Both are similarities.
 * @returns {object} The style that moves the layer from one to the other.
 */
export function getViewTransform(from, to) {
  'worklet';

  const transform = [
    {translateX: to.c},
    {translateY: to.f},
    {rotate: `${Math.atan2(to.d, to.a) - Math.atan2(from.d, from.a)}rad`},
    {scale: Math.hypot(to.a, to.d) / Math.hypot(from.a, from.d)},
    {translateX: -from.c},
    {translateY: -from.f},
  ];
  return {transform, transformOrigin: [0, 0, 0]};
}

/**
 * Holds the map from world to view coordinates on the UI thread. It follows a gesture at once, and
 * eases to any other change.
 * @returns {{
 *   displayedView: import('react-native-reanimated').SharedValue<Affine>,
 *   transitionStyle: object,
 *   setView: (view: Affine) => void,
 * }} `transitionStyle` moves a layer that is laid out for the latest `view` to `displayedView`.
 */
export function useViewTransition() {
  const isMotionReduced = useReducedMotion();
  const targetView = useSharedValue(IDENTITY_AFFINE);
  const displayedView = useSharedValue(IDENTITY_AFFINE);
  const lastChangeRef = useRef(null);

  const setView = useCallback(
    (view) => {
      const lastChange = lastChangeRef.current;
      if (shallowEqual(view, lastChange?.view)) {
        return;
      }
      const time = performance.now();
      const isEased =
        !isMotionReduced &&
        lastChange &&
        time - lastChange.time > GESTURE_INTERVAL_MS;
      lastChangeRef.current = {view, time};
      targetView.set(view);
      displayedView.set(isEased ? withTiming(view, TRANSITION_TIMING) : view);
    },
    [displayedView, isMotionReduced, targetView],
  );

  const transitionStyle = useAnimatedStyle(() =>
    getViewTransform(targetView.get(), displayedView.get()),
  );

  return {displayedView, transitionStyle, setView};
}
