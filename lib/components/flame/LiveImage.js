import {StyleSheet, View} from 'react-native';

import ImageLayer from './ImageLayer';

const styles = StyleSheet.create({
  image: {...StyleSheet.absoluteFill, overflow: 'hidden'},
});

/**
 * Fills its parent with the images of a `useLiveRender`, whose `imageProps` it takes. A screen
 * reader calls it `label`, if there is one. `children` show until the first image covers them.
 */
export default function LiveImage({
  viewSize,
  displayedView,
  currentLayerRef,
  label,
  children,
}) {
  const labelProps = label && {
    accessible: true,
    role: 'img',
    'aria-label': label,
  };
  return (
    <View {...labelProps} style={styles.image}>
      <ImageLayer
        ref={currentLayerRef}
        viewSize={viewSize}
        displayedView={displayedView}>
        {children}
      </ImageLayer>
    </View>
  );
}
