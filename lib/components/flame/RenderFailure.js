import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../theme';
import Button from '../Button';
import Text from '../Text';

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  text: {textAlign: 'center'},
});

/** Covers a preview whose worker failed. */
export default function RenderFailure({onRetry}) {
  return (
    <View role="alert" style={styles.overlay}>
      <Text variant="caption" color="secondary" style={styles.text}>
        The picture stopped drawing
      </Text>
      <Button isCompact label="Retry" icon={RefreshCw} onPress={onRetry} />
    </View>
  );
}
