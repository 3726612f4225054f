import {useWindowDimensions} from 'react-native';

import {sizes} from '../theme';

/** @returns {boolean} Whether the window is wider than a column of content. */
export function useIsTablet() {
  return useWindowDimensions().width > sizes.maxContentWidth;
}
