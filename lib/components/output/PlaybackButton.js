import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';
import {IconButton} from '..';

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
});

/** Play or Pause, in a corner of its parent. */
export default function PlaybackButton({isPaused, onPress}) {
  return (
    <IconButton
      label={isPaused ? 'Play' : 'Pause'}
      icon={isPaused ? Play : Pause}
      onPress={onPress}
      style={styles.button}
    />
  );
}
