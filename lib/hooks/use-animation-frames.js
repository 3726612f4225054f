import {useEffect} from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Calls `onFrame` once for each display frame while `isEnabled`.
 * @param {(elapsedMs: number) => void} onFrame Receives the time since the previous call.
 * @param {boolean} isEnabled
 */
export function useAnimationFrames(onFrame, isEnabled) {
  const handleFrame = useLatestCallback(onFrame);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let previousTime = Date.now();
    let requestId = requestAnimationFrame(function runFrame() {
      const time = Date.now();
      requestId = requestAnimationFrame(runFrame);
      handleFrame(time - previousTime);
      previousTime = time;
    });
    return () => cancelAnimationFrame(requestId);
  }, [handleFrame, isEnabled]);
}
