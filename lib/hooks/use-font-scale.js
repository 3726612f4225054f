import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from '../theme';

/** @returns {number} The factor by which the system's text size enlarges the app's text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
