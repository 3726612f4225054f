import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../theme';
import Screen from './Screen';
import {canFitSidebar} from './sidebar';

const MIN_PREVIEW_HEIGHT_FRACTION = 0.26;

const styles = StyleSheet.create({
  column: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  preview: {
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  footerDivider: {borderBottomWidth: 1, borderColor: colors.hairline},
  centered: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  sidebar: {width: sizes.sidebar},
  sidebarFooter: {maxWidth: sizes.sidebar, alignSelf: 'flex-end'},
});

/**
 * A screen whose `preview` stays in view above `children`, or beside them in landscape.
 * `reservedHeight` is what a portrait safe area needs besides the preview, so that nothing scrolls.
 */
export default function PreviewScreen({
  header,
  preview,
  footer,
  reservedHeight,
  children,
}) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasSidebar = canFitSidebar({width, height});
  const freeHeight = height - insets.top - insets.bottom - reservedHeight;
  const previewStyle = hasSidebar
    ? [styles.column, !footer && {marginBottom: insets.bottom + spacing.md}]
    : {height: Math.max(height * MIN_PREVIEW_HEIGHT_FRACTION, freeHeight)};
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
            hasSidebar ? styles.sidebar : [styles.column, styles.centered],
          ]}>
          {children}
        </View>
      </View>
    </Screen>
  );
}
