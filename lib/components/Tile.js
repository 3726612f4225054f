import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../theme';
import {cardStyles} from './Card';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  captionBesideAction: {marginRight: spacing.screen + spacing.xs},
  action: {position: 'absolute', right: -spacing.md, bottom: -spacing.md},
});

/**
 * A cell of a `TileGrid`: a picture (`children`) over a title and a caption. `action`, which is
 * `{label, icon, onPress}`, adds a second button. Other props go to the `Touchable`.
 */
export default function Tile({
  title,
  caption,
  captionColor = 'secondary',
  action,
  pictureStyle,
  children,
  ...props
}) {
  return (
    <View>
      <Touchable label={title} accessibilityHint={caption} {...props}>
        <View style={[cardStyles.picture, styles.picture, pictureStyle]}>
          {children}
        </View>
        <Text variant="bodyBold" numberOfLines={1} ellipsizeMode="middle">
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
