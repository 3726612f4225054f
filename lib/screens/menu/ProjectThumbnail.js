import ImageOff from 'lucide-react-native/icons/image-off';
import {memo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {CoverImage, Icon} from '../../components';
import {useIsScreenVisible, useServices} from '../../hooks';
import {hasCurrentThumbnail} from '../../storage/thumbnail-files';
import {setThumbnail} from '../../store/library';
import PaletteTint from './PaletteTint';
import {useThumbnailJob} from './use-thumbnail-job';

const styles = StyleSheet.create({
  placeholder: {...StyleSheet.absoluteFill, opacity: 0.16},
});

/** Passes `path` to its callbacks. */
const ThumbnailImage = memo(({path, onLoad, onError}) => {
  const {fileSystem} = useServices();
  return (
    <CoverImage
      testID="project-thumbnail"
      source={{uri: fileSystem.getFileUri(path)}}
      onLoad={() => onLoad(path)}
      onError={() => onError(path)}
    />
  );
});

/**
 * Shows the stored thumbnail, and requests a new one if it is missing, stale or undecodable. The
 * previous image stays until its replacement is decoded. Without any, it shows a tint.
 */
export default function ProjectThumbnail({entry}) {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const hasDiscardedThumbnailRef = useRef(false);
  const [decodedPath, setDecodedPath] = useState(null);
  const {project, thumbnail} = entry;
  const {hasFailed} = useThumbnailJob(
    entry,
    isVisible && !hasCurrentThumbnail(entry),
  );

  // Acts once, so that an error with another cause does not render in a loop.
  const discardThumbnail = useLatestCallback((path) => {
    if (path === thumbnail?.path && !hasDiscardedThumbnailRef.current) {
      hasDiscardedThumbnailRef.current = true;
      dispatch(setThumbnail({id: project.id, thumbnail: null}));
    }
  });

  if (!thumbnail) {
    return hasFailed ? (
      <Icon icon={ImageOff} color="secondary" />
    ) : (
      <View testID="thumbnail-placeholder" style={styles.placeholder}>
        <PaletteTint project={project} />
      </View>
    );
  }
  const paths = new Set([decodedPath ?? thumbnail.path, thumbnail.path]);
  return Array.from(paths, (path) => (
    <ThumbnailImage
      key={path}
      path={path}
      onLoad={setDecodedPath}
      onError={discardThumbnail}
    />
  ));
}
