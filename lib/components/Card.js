import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';

/** The look of a card, and of an image's frame, for components that are not a plain `Card`. */
export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  image: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
});

/** Groups related content on a surface. */
export default function Card({style, ...props}) {
  return <View style={[cardStyles.card, style]} {...props} />;
}
