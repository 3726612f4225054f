import ImageOff from 'lucide-react-native/icons/image-off';
import pLimit from 'p-limit';
import {useCallback, useRef} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {Icon, Spinner} from '../../components';
import {useIsScreenVisible, useJob, useServices} from '../../hooks';
import {hasCurrentThumbnail} from '../../storage/thumbnail-files';
import {refreshThumbnail, setThumbnail} from '../../store/library';

/** Renders one thumbnail at a time, because each render uses every worker. */
const runSerially = pLimit(1);

/** Shows the stored thumbnail, and requests a new one if it is missing, stale or undecodable. */
export default function ProjectThumbnail({entry}) {
  const dispatch = useDispatch();
  const {fileSystem} = useServices();
  const isVisible = useIsScreenVisible();
  const hasDiscardedThumbnailRef = useRef(false);

  const renderThumbnail = useCallback(
    (signal) =>
      runSerially(() => dispatch(refreshThumbnail(entry.project.id, signal))),
    [dispatch, entry],
  );
  const {result} = useJob(
    renderThumbnail,
    isVisible && !hasCurrentThumbnail(entry),
  );
  const hasFailed = result === null;

  // Acts once, so that an error with another cause does not render in a loop.
  const discardThumbnail = useLatestCallback(() => {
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
