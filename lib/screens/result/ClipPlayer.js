import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {useServices} from '../../components';
import {showNotice} from '../../store/notice-slice';
import {VideoLoop} from '../export';

/** Plays a finished GIF or MP4 over its last frame, which stays if playback fails. */
export default function ClipPlayer({file}) {
  const dispatch = useDispatch();
  const {fileSystem} = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError() {
    setHasFailed(true);
    dispatch(showNotice('The clip can’t play here. You can still share it.'));
  }

  if (hasFailed) {
    return null;
  }
  return file.mimeType === 'image/gif' ? (
    <Image
      accessibilityLabel="Finished clip"
      source={{uri: fileSystem.getFileUri(file.path)}}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <VideoLoop path={file.path} onError={handleError} />
  );
}
