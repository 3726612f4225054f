import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useStore} from 'react-redux';

import {PRESET_THUMBNAILS} from '../../../../assets/presets';
import {getCentralSquare} from '../../../engine/camera';
import {useServices} from '../../../hooks';
import {selectProject} from '../../../store/editor';
import {selectThumbnailPath} from '../../../store/library';

const styles = StyleSheet.create({
  image: {position: 'absolute'},
});

/** Shows the project's thumbnail, or a new project's preset, until the first frame covers it. */
export default function StartThumbnail({size}) {
  const {params} = useRoute();
  const store = useStore();
  const {fileSystem} = useServices();
  const [source] = useState(() => {
    const path = selectThumbnailPath(
      store.getState(),
      selectProject(store.getState()).id,
    );
    return path
      ? {uri: fileSystem.getFileUri(path)}
      : PRESET_THUMBNAILS.get(params?.presetId);
  });
  if (!source) {
    return null;
  }
  const {x, y, side} = getCentralSquare(size);
  const bounds = {
    left: x - side / 2,
    top: y - side / 2,
    width: side,
    height: side,
  };
  return (
    <Image source={source} fadeDuration={0} style={[styles.image, bounds]} />
  );
}
