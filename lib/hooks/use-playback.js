import {useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useIsScreenVisible} from './use-is-screen-visible';

/**
 * The state of a looping clip. It is paused while the screen is hidden, and under Reduce Motion it
 * starts only with `togglePlayback`.
 * @returns {{hasStarted: boolean, isPaused: boolean, togglePlayback: () => void,
 *   pausePlayback: () => void}}
 */
export function usePlayback() {
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState(useReducedMotion() ? 'idle' : 'playing');
  return {
    hasStarted: state !== 'idle',
    isPaused: state !== 'playing' || !isVisible,
    togglePlayback: () => setState(state === 'playing' ? 'paused' : 'playing'),
    pausePlayback: () => setState('paused'),
  };
}
