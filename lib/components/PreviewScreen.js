import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../theme';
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
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  sidebar: {width: sizes.sidebar},
  sidebarFooter: {maxWidth: sizes.sidebar, alignSelf: 'flex-end'},
});

/**
 * A screen whose `preview` stays in view above `children`, or beside them in landscape. The preview
 * takes the height that `children` leave, and at least `minPreviewFraction` of the height of both;
 * `children` then shrink, so they must scroll.
 */
export default function PreviewScreen({
  header,
  preview,
  footer,
  minPreviewFraction = 0.4,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasSidebar = canFitSidebar(useWindowDimensions());
  const previewStyle = hasSidebar
    ? !footer && {marginBottom: insets.bottom + spacing.md}
    : {minHeight: `${100 * minPreviewFraction}%`};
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
            hasSidebar ? styles.sidebar : styles.controls,
          ]}>
          {children}
        </View>
      </View>
    </Screen>
  );
}
