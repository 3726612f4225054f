import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {IconButton, useIsScreenVisible, useServices} from '../../components';
import {spacing} from '../../theme';

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
});

/** Fills its parent with the MP4 at `path` and a pause button. Under Reduce Motion it starts paused. */
export default function VideoLoop({path, onError}) {
  const {VideoPlayer} = useServices();
  const isVisible = useIsScreenVisible();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  return (
    <>
      <VideoPlayer
        path={path}
        isPaused={isPaused || !isVisible}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        label={isPaused ? 'Play' : 'Pause'}
        icon={isPaused ? Play : Pause}
        onPress={() => setIsPaused(!isPaused)}
        style={styles.button}
      />
    </>
  );
}
