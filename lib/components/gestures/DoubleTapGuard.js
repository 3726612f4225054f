import {useEffect, useState} from 'react';

import {DOUBLE_TAP_INTERVAL_MS} from '../../theme';
import TouchBlocker from './TouchBlocker';

/**
 * Blocks touches just after it mounts, so that the second tap of a double tap does not press
 * whatever the first one put under the pointer.
 */
export default function DoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsBlocking(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isBlocking && <TouchBlocker testID="double-tap-guard" />;
}
