import {useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useAnimationFrames} from '../../hooks';
import {interpolateLinear} from '../../math/scalar';
import {TRANSITION_MS} from '../../theme';

/** The fraction of the distance that is left after `TRANSITION_MS`. */
const REMAINING_FRACTION = 0.005;

/**
 * Follows `target` with an ease-out. It is React state, not an animated style, because the image
 * and the frames are laid out again for each value.
 * @param {number} target In points.
 * @returns {number}
 */
export function useEasedValue(target) {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  useAnimationFrames(
    (elapsedMs) => {
      setValue((previous) => {
        const next = interpolateLinear(
          target,
          previous,
          REMAINING_FRACTION ** (elapsedMs / TRANSITION_MS),
        );
        return Math.abs(next - target) < 1 ? target : next;
      });
    },
    value !== target && !isMotionReduced,
  );
  return isMotionReduced ? target : value;
}
