import {StyleSheet} from 'react-native';

import {contentColumn, sizes, spacing} from '../../theme';

/** The buttons and the gap above them. */
export const BUTTON_ROW_HEIGHT = sizes.button + spacing.lg;

/** Aligns the caption, which moves with its page, with the buttons, which do not. */
export const feedStyles = StyleSheet.create({
  column: {...contentColumn, paddingHorizontal: spacing.screen},
});
