import {useMemo, useState} from 'react';
import Video from 'react-native-video';

import {convertPathToUri} from './file-uri';

const PROGRESS_INTERVAL_MS = 66;

/**
 * Loops an MP4 file without pausing other apps' audio or keeping the screen awake.
 * @param {import('../service-types').VideoPlayerProps} props
 */
export default function VideoPlayer({
  path,
  startTimeSec = 0,
  isPaused,
  onProgress,
  onError,
  style,
}) {
  const [startPosition] = useState(Math.round(1000 * startTimeSec));
  const source = useMemo(
    () => ({uri: convertPathToUri(path), startPosition}),
    [path, startPosition],
  );
  return (
    <Video
      disableFocus
      mixWithOthers="mix"
      muted
      onError={onError}
      onProgress={onProgress && (({currentTime}) => onProgress(currentTime))}
      paused={isPaused}
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      repeat
      resizeMode="contain"
      shutterColor="transparent"
      source={source}
      style={style}
    />
  );
}
