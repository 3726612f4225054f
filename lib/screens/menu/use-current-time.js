import {useEffect, useState} from 'react';

import {useIsScreenVisible} from '../../hooks';

const REFRESH_INTERVAL_MS = 60000;

/** @returns {number} Milliseconds since the epoch, updated each minute while the screen is visible. */
export function useCurrentTime() {
  const isVisible = useIsScreenVisible();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const updateTime = () => setNow(Date.now());
    updateTime();
    const timer = setInterval(updateTime, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible]);
  return now;
}
