import {StyleSheet} from 'react-native';

import {useFontScale} from '../../hooks';
import {radii, spacing} from '../../theme';
import {cardStyles, Text, Touchable} from '..';

/** Fits a label of eight letters at the default text size. */
const MIN_TILE_WIDTH = 56;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 72,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: {fontSize: 12},
});

/** One of a wrapping row of equally wide cards: `children` as an image, above `label`. */
export default function OptionTile({label, style, children, ...props}) {
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Touchable
      label={label}
      style={[cardStyles.card, styles.tile, {flexBasis}, style]}
      {...props}>
      {children}
      <Text variant="captionBold" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
