import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import {useAnimationFrames} from '../../lib/hooks';

const VIDEO_STYLE = {position: 'absolute', width: '100%', height: '100%'};

/**
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @returns {React.ComponentType<import('../../lib/service-types').VideoPlayerProps>}
 */
export function createVideoPlayer(fileSystem) {
  return function VideoPlayer({
    path,
    startTimeSec = 0,
    isPaused,
    onProgress,
    onError,
    style,
  }) {
    const videoRef = useRef(null);
    const [initialTimeSec] = useState(startTimeSec);
    useEffect(() => {
      videoRef.current.currentTime = initialTimeSec;
    }, [initialTimeSec]);
    useAnimationFrames(
      () => videoRef.current && onProgress(videoRef.current.currentTime),
      Boolean(onProgress) && !isPaused,
    );
    useEffect(() => {
      if (isPaused) {
        videoRef.current.pause();
      } else {
        // A pause or a new source rejects the pending call; `onError` reports real failures.
        videoRef.current.play().catch(() => {});
      }
    }, [isPaused, path]);
    return (
      <View style={style}>
        <video
          ref={videoRef}
          src={fileSystem.getFileUri(path)}
          loop
          muted
          playsInline
          onError={onError}
          style={VIDEO_STYLE}
        />
      </View>
    );
  };
}
