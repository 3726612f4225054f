import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../theme';

/** Aligns the caption, which moves with its page, with the buttons, which do not. */
export const feedStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
});
