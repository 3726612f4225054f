import {Dimensions} from 'react-native';

/**
 * Stands in for the system's text size setting, which react-native-web reports as 1.
 * @param {number} fontScale
 */
export function applyFontScale(fontScale) {
  document.documentElement.style.textSizeAdjust = `${100 * fontScale}%`;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), {fontScale});
}
