import {StyleSheet} from 'react-native';

import {cardStyles, Text, Touchable} from '../../components';
import {radii, spacing} from '../../theme';

const styles = StyleSheet.create({
  tile: {
    flex: 1,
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

/** One of a row of equally wide cards: `children` as a picture, above `label`. */
export default function OptionTile({label, style, children, ...props}) {
  return (
    <Touchable
      label={label}
      style={[cardStyles.card, styles.tile, style]}
      {...props}>
      {children}
      <Text
        variant="captionBold"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
