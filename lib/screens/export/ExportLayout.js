import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Screen} from '../../components';
import {colors, spacing} from '../../theme';

const DEFAULT_RESERVED_HEIGHT = 590;
const MIN_PREVIEW_SHARE = 0.26;
const SIDEBAR_WIDTH = 420;

const styles = StyleSheet.create({
  column: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  preview: {
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  controls: {borderBottomWidth: 1, borderColor: colors.hairline},
  sidebar: {width: SIDEBAR_WIDTH},
  sidebarFooter: {
    width: SIDEBAR_WIDTH - 2 * spacing.screen,
    alignSelf: 'flex-end',
  },
});

/**
 * A screen whose `preview` stays in view above `children`, or beside them in landscape.
 * `reservedHeight` is what a portrait window needs besides the preview, so that nothing scrolls.
 */
export default function ExportLayout({
  header,
  preview,
  footer,
  reservedHeight = DEFAULT_RESERVED_HEIGHT,
  children,
}) {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const previewStyle = isLandscape
    ? styles.column
    : {height: Math.max(height * MIN_PREVIEW_SHARE, height - reservedHeight)};
  return (
    <Screen
      isWide={isLandscape}
      header={header}
      footer={
        <View style={isLandscape && styles.sidebarFooter}>{footer}</View>
      }>
      <View style={isLandscape ? styles.row : styles.column}>
        <View style={[styles.preview, previewStyle]}>{preview}</View>
        <View
          style={[
            styles.controls,
            isLandscape ? styles.sidebar : styles.column,
          ]}>
          {children}
        </View>
      </View>
    </Screen>
  );
}
