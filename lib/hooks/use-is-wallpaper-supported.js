import {useEffect, useState} from 'react';

import {useServices} from './use-services';

/** @returns {boolean} False until the device has confirmed its support. */
export function useIsWallpaperSupported() {
  const {deviceCapabilities} = useServices();
  const [isSupported, setIsSupported] = useState(false);
  useEffect(() => {
    deviceCapabilities
      .isWallpaperSupported()
      .then(setIsSupported, () => setIsSupported(false));
  }, [deviceCapabilities]);
  return isSupported;
}
