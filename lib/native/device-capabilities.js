import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  getDeviceType,
  getTotalMemorySync,
  getVersion,
} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';

import NativeWallpaper from '../../specs/NativeWallpaper';
import {clampToRange} from '../math/scalar';

/** React Native does not report the core count, so the pool is sized by total memory. */
const MEMORY_PER_WORKER = 1024 ** 3;
/** `max` is one accumulator and the three samplers that it keeps up with. */
const WORKER_COUNT_RANGE = {min: 2, max: 4};

async function isWallpaperSupported() {
  // Android TV has the wallpaper service, but its launcher shows no wallpaper.
  if (!NativeWallpaper || getDeviceType() === 'Tv') {
    return false;
  }
  return NativeWallpaper.isSupported();
}

/** @returns {import('../service-types').DeviceCapabilities} */
export function createDeviceCapabilities() {
  return {
    appVersion: getVersion(),
    workerCount: clampToRange(
      Math.round(getTotalMemorySync() / MEMORY_PER_WORKER),
      WORKER_COUNT_RANGE,
    ),
    isWallpaperSupported,
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    triggerHapticTick: () => trigger('selection'),
  };
}
