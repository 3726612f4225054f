import ImageOff from 'lucide-react-native/icons/image-off';
import {useEffect, useRef, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {
  Icon,
  Spinner,
  useIsScreenVisible,
  useServices,
  useStableCallback,
} from '../../components';
import {createJobControl} from '../../renderer/job-control';
import {hasCurrentThumbnail} from '../../storage/thumbnail-files';
import {setThumbnail} from '../../store/library';

/** Shows the stored thumbnail, and requests a new one if it is missing, stale or undecodable. */
export default function ProjectThumbnail({entry, requestThumbnail}) {
  const dispatch = useDispatch();
  const {fileSystem} = useServices();
  const isVisible = useIsScreenVisible();
  const hasDiscardedThumbnailRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isVisible || hasCurrentThumbnail(entry)) {
      return undefined;
    }
    const control = createJobControl();
    requestThumbnail(entry.project.id, control).then((thumbnail) => {
      if (!thumbnail && !control.isCancelled()) {
        setHasFailed(true);
      }
    });
    return control.cancel;
  }, [entry, isVisible, requestThumbnail]);

  // Acts once, so that an error with another cause does not render in a loop.
  const discardThumbnail = useStableCallback(() => {
    if (!hasDiscardedThumbnailRef.current) {
      hasDiscardedThumbnailRef.current = true;
      dispatch(setThumbnail({id: entry.project.id, thumbnail: null}));
    }
  });

  if (!entry.thumbnail) {
    return hasFailed ? (
      <Icon icon={ImageOff} color="secondary" />
    ) : (
      <Spinner label="Drawing the thumbnail" />
    );
  }
  return (
    <Image
      testID="project-thumbnail"
      source={{uri: fileSystem.getFileUri(entry.thumbnail.path)}}
      fadeDuration={0}
      onError={discardThumbnail}
      style={StyleSheet.absoluteFill}
    />
  );
}
