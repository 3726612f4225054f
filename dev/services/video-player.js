import {useEffect, useRef} from 'react';
import {View} from 'react-native';

const VIDEO_STYLE = {position: 'absolute', width: '100%', height: '100%'};

/**
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @returns {React.ComponentType<import('../../lib/service-types').VideoPlayerProps>}
 */
export function createVideoPlayer(fileSystem) {
  return function VideoPlayer({path, isPaused, onError, style}) {
    const videoRef = useRef(null);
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
