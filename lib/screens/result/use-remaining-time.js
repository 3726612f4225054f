import {useEffect, useRef, useState} from 'react';

import {useIsAppActive} from '../../hooks';

/** The estimate from before the start counts as much as this many seconds of measurement. */
const INITIAL_ESTIMATE_WEIGHT_SEC = 5;

/**
 * Estimates from the job's own rate, measured since the app last became active.
 * @param {number} progress A fraction from 0 to 1.
 * @param {number | null} estimatedSec The whole duration, as estimated before the start.
 * @returns {number | null} The remaining time in seconds.
 */
export function useRemainingTime(progress, estimatedSec) {
  const isAppActive = useIsAppActive();
  const startRef = useRef(null);
  const [totalSec, setTotalSec] = useState(estimatedSec);

  useEffect(() => {
    if (!isAppActive) {
      startRef.current = null;
      return;
    }
    startRef.current ??= {progress, time: Date.now()};
    const measuredProgress = progress - startRef.current.progress;
    const elapsedSec = (Date.now() - startRef.current.time) / 1000;
    const weight = estimatedSec
      ? INITIAL_ESTIMATE_WEIGHT_SEC / estimatedSec
      : 0;
    if (measuredProgress > 0) {
      setTotalSec(
        (elapsedSec + weight * estimatedSec) / (measuredProgress + weight),
      );
    }
  }, [estimatedSec, isAppActive, progress]);

  return totalSec && totalSec * (1 - progress);
}
