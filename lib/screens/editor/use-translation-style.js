import {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {TRANSITION_TIMING} from '../../hooks';

/**
 * @param {number} x In points.
 * @param {number} y
 * @returns {object} The style of an `Animated.View` that eases to that translation.
 */
export function useTranslationStyle(x, y) {
  return useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(x, TRANSITION_TIMING)},
      {translateY: withTiming(y, TRANSITION_TIMING)},
    ],
  }));
}
