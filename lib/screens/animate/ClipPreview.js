import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, Row, Text} from '../../components';
import {FramingPreview} from '../../components/output';
import {ERROR_CODES} from '../../errors';
import {usePlayback, useServices} from '../../hooks';
import {getFrameCount, getFrameProject} from '../../project/clip';
import {spacing} from '../../theme';
import {createPreviewRequests} from './clip-requests';
import FitButton from './FitButton';
import Scrubber from './Scrubber';
import {useClipPreview} from './use-clip-preview';

const styles = StyleSheet.create({
  preview: {flex: 1, gap: spacing.sm},
  failureText: {flex: 1},
});

function PreviewFailure({error, onRetry}) {
  return (
    <Row role="alert">
      <Text variant="caption" color="warning" style={styles.failureText}>
        {error.code === ERROR_CODES.NO_SPACE
          ? 'Not enough space to play the preview. Free some up.'
          : 'The preview couldn’t be played.'}
      </Text>
      <Button isCompact label="Retry" onPress={onRetry} />
    </Row>
  );
}

/**
 * Plays a low-resolution loop of `clip` with the aspect ratio of `size`. While no loop plays, it
 * shows a live render of the frame at `stillFraction` of the clip, which `onSeek` sets.
 */
export default function ClipPreview({
  project,
  clip,
  size,
  framing,
  stillFraction,
  onSeek,
}) {
  const {VideoPlayer} = useServices();
  const {isPaused, togglePlayback, pausePlayback} = usePlayback();
  const [progress, setProgress] = useState(null);
  const {changes, durationSec, loopMode} = clip;
  const aspectRatio = size.width / size.height;
  const isPlaying = !isPaused && changes.length > 0;
  const requests = useMemo(
    () =>
      createPreviewRequests(
        project,
        {changes, durationSec, loopMode},
        aspectRatio,
      ),
    [aspectRatio, changes, durationSec, loopMode, project],
  );
  const {hasStarted, path, error, reportError, retryPreview} = useClipPreview(
    requests,
    isPlaying,
  );
  const isLoopShown = isPlaying && Boolean(path);
  const fraction =
    isLoopShown && progress?.requests === requests
      ? progress.fraction
      : stillFraction;

  const getStillProject = useCallback(
    (framedProject) =>
      getFrameProject(
        {...framedProject, clip},
        Math.round(stillFraction * (getFrameCount(clip) - 1)),
      ),
    [clip, stillFraction],
  );

  function pauseAt(nextFraction) {
    pausePlayback();
    setProgress(null);
    onSeek(nextFraction);
  }

  const player = isLoopShown && (
    <VideoPlayer
      key={path}
      path={path}
      startTimeSec={(fraction % 1) * durationSec}
      isPaused={false}
      onProgress={(timeSec) =>
        setProgress({requests, fraction: timeSec / durationSec})
      }
      onError={reportError}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View style={styles.preview}>
      <FramingPreview
        project={project}
        size={size}
        bounds={framing.bounds}
        getStillProject={getStillProject}
        player={player}
        isPaused={isPlaying && hasStarted && !error}
        onCameraChange={framing.storeCamera}
      />
      {error ? (
        <PreviewFailure error={error} onRetry={retryPreview} />
      ) : (
        <Scrubber
          fraction={fraction}
          durationSec={durationSec}
          isPaused={!isPlaying}
          isBusy={isPlaying && !path}
          disabledReason={changes.length === 0 && 'Add a change first.'}
          onToggle={() => (isPlaying ? pauseAt(fraction) : togglePlayback())}
          onSeek={pauseAt}>
          <FitButton
            project={project}
            clip={clip}
            size={size}
            onFit={framing.storeCamera}
          />
        </Scrubber>
      )}
    </View>
  );
}
