import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {PlaybackButton} from '../../components';
import {usePlayback, useServices} from '../../hooks';
import {showNotice} from '../../store/notice-slice';
import {spacing} from '../../theme';

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
});

/**
 * Plays a finished GIF or MP4 over its last frame. That frame shows before playback starts, after
 * it fails, and in place of a paused GIF, which `Image` cannot pause. `children` go over the clip.
 */
export default function ClipPlayer({file, children}) {
  const dispatch = useDispatch();
  const {fileSystem, VideoPlayer} = useServices();
  const {hasStarted, isPaused, togglePlayback} = usePlayback();
  const [hasFailed, setHasFailed] = useState(false);
  const isGif = file.mimeType === 'image/gif';

  function handleError() {
    setHasFailed(true);
    dispatch(
      showNotice(
        'The clip can’t play here, but you can still share it or save it to Photos.',
      ),
    );
  }

  if (hasFailed) {
    return null;
  }
  return (
    <>
      {isGif && !isPaused && (
        <Image
          accessibilityLabel="Finished clip"
          source={{uri: fileSystem.getFileUri(file.path)}}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isGif && hasStarted && (
        <VideoPlayer
          path={file.path}
          isPaused={isPaused}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
      <PlaybackButton
        isPaused={isPaused}
        onPress={togglePlayback}
        style={styles.button}
      />
    </>
  );
}
