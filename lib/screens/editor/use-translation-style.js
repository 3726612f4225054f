import {Easing, useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {TRANSITION_MS} from '../../theme';

/** The timing of a sheet, and of the layers that move with it. */
export const SHEET_TIMING = {
  duration: TRANSITION_MS,
  easing: Easing.out(Easing.cubic),
};

/**
 * @param {number} x In points.
 * @param {number} y
 * @returns {object} The style of an `Animated.View` that eases to that translation.
 */
export function useTranslationStyle(x, y) {
  return useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(x, SHEET_TIMING)},
      {translateY: withTiming(y, SHEET_TIMING)},
    ],
  }));
}
