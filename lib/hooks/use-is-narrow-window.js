import {useWindowDimensions} from 'react-native';

import {useFontScale} from './use-font-scale';

/** The window width in points, at the default text size. */
const MIN_REGULAR_WIDTH = 340;

/** @returns {boolean} Whether the window is too narrow, at its text size, for optional labels. */
export function useIsNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH * useFontScale();
}
