import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * @template {Function} T
 * @param {T} callback
 * @returns {T} A function with a constant identity that calls the latest `callback`.
 */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
}
