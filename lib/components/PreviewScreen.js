import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, contentColumn, sizes, spacing} from '../theme';
import Screen from './Screen';
import {canFitSidebar} from './sidebar';

const styles = StyleSheet.create({
  column: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  preview: {
    flex: 1,
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  footerDivider: {borderBottomWidth: 1, borderColor: colors.hairline},
  controls: {
    flexShrink: 1,
    ...contentColumn,
  },
  sidebar: {width: sizes.sidebar},
  sidebarFooter: {maxWidth: sizes.sidebar, alignSelf: 'flex-end'},
});

/**
 * A screen whose `preview` stays in view above `children`, or beside them in landscape. The preview
 * takes the height that `children` leave, and at least `minPreviewFraction` of the height of both;
 * `children` then shrink, so they must scroll. `previewFraction` fixes that fraction instead.
 */
export default function PreviewScreen({
  header,
  preview,
  footer,
  minPreviewFraction = 0.4,
  previewFraction,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasSidebar = canFitSidebar(useWindowDimensions());
  const portraitStyle = previewFraction
    ? {flex: previewFraction / (1 - previewFraction)}
    : {minHeight: `${100 * minPreviewFraction}%`};
  const previewStyle = hasSidebar
    ? !footer && {marginBottom: insets.bottom + spacing.md}
    : portraitStyle;
  return (
    <Screen
      isWide
      header={header}
      footer={footer}
      footerStyle={hasSidebar && styles.sidebarFooter}>
      <View style={hasSidebar ? styles.row : styles.column}>
        <View style={[styles.preview, previewStyle]}>{preview}</View>
        <View
          style={[
            footer && styles.footerDivider,
            hasSidebar
              ? styles.sidebar
              : [styles.controls, previewFraction && styles.column],
          ]}>
          {children}
        </View>
      </View>
    </Screen>
  );
}
