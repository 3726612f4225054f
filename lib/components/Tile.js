import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../theme';
import {cardStyles} from './Card';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  image: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  captionBesideAction: {marginRight: spacing.screen + spacing.xs},
  action: {position: 'absolute', right: -spacing.md, bottom: -spacing.md},
});

/**
 * A cell of a `TileGrid`: an image (`children`) over a title and a caption. `action`, which is
 * `{label, icon, onPress}`, adds a second button. Other props go to the `Touchable`.
 */
export default function Tile({
  title,
  caption,
  captionColor = 'secondary',
  action,
  imageStyle,
  children,
  ...props
}) {
  return (
    <View>
      <Touchable label={title} accessibilityHint={caption} {...props}>
        <View style={[cardStyles.image, styles.image, imageStyle]}>
          {children}
        </View>
        <Text variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text
          variant="caption"
          color={captionColor}
          numberOfLines={1}
          style={action && styles.captionBesideAction}>
          {caption}
        </Text>
      </Touchable>
      {action && (
        <IconButton
          variant="plain"
          iconColor={colors[captionColor]}
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}
