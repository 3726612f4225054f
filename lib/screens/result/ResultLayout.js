import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {canFitSidebar, Screen} from '../../components';
import {useLayoutSize} from '../../hooks';
import {sizes, spacing} from '../../theme';

const styles = StyleSheet.create({
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.screen,
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  landscapeBody: {flexDirection: 'row', marginBottom: spacing.xxl},
  image: {flex: 1},
  sidebar: {
    width: sizes.sidebar,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.screen,
  },
  controls: {gap: spacing.sm},
});

/**
 * Gives `image` all the space that `caption` and the controls in `children` leave. They go below
 * it, or beside it in landscape.
 */
export default function ResultLayout({
  header,
  image,
  aspectRatio,
  caption,
  children,
}) {
  const hasSidebar = canFitSidebar(useWindowDimensions());
  const [bodySize, handleLayout] = useLayoutSize();
  // Keeps the caption next to an image that does not need the whole height.
  const heightLimit = bodySize &&
    !hasSidebar && {maxHeight: bodySize.width / aspectRatio};
  return (
    <Screen isWide header={header} footer={!hasSidebar && children}>
      <View
        onLayout={handleLayout}
        style={[styles.body, hasSidebar && styles.landscapeBody]}>
        <View style={[styles.image, heightLimit]}>{image}</View>
        <View style={hasSidebar && styles.sidebar}>
          {caption}
          {hasSidebar && <View style={styles.controls}>{children}</View>}
        </View>
      </View>
    </Screen>
  );
}
