import {useMemo} from 'react';
import Video from 'react-native-video';

import {convertPathToUri} from './file-uri';

/**
 * Loops an MP4 file without pausing other apps' audio or keeping the screen awake.
 * @param {import('../service-types').VideoPlayerProps} props
 */
export default function VideoPlayer({path, isPaused, onError, style}) {
  const source = useMemo(() => ({uri: convertPathToUri(path)}), [path]);
  return (
    <Video
      disableFocus
      mixWithOthers="mix"
      muted
      onError={onError}
      paused={isPaused}
      preventsDisplaySleepDuringVideoPlayback={false}
      repeat
      resizeMode="contain"
      source={source}
      style={style}
    />
  );
}
