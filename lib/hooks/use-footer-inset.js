import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme';

/** @returns {number} The distance of a screen's last button from the bottom edge, in points. */
export function useFooterInset() {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}
