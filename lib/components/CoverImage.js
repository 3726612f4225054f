import {Image, StyleSheet} from 'react-native';

const styles = StyleSheet.create({
  // A bundled image takes its own width and height unless both are set.
  image: {position: 'absolute', width: '100%', height: '100%'},
});

/** A decorative `Image` that is cropped to fill its parent, which must have no padding. */
export default function CoverImage({style, ...props}) {
  return (
    <Image
      resizeMode="cover"
      fadeDuration={0}
      style={[styles.image, style]}
      {...props}
    />
  );
}
