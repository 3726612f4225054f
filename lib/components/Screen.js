import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useFooterInset, useIsTablet} from '../hooks';
import {contentColumn, sizes, spacing} from '../theme';
import SaveFailureBanner from './SaveFailureBanner';

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flex: 1, justifyContent: 'center'},
  column: contentColumn,
  banner: {paddingHorizontal: spacing.screen, paddingBottom: spacing.sm},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  centeredBody: {flexShrink: 1},
  centeredFooter: {maxWidth: sizes.sidebar, marginBottom: sizes.header},
});

/**
 * A `header`, `children` and a fixed `footer`, inside the safe area. Without a footer the children
 * reach the bottom edge and keep clear of it themselves, as `ScreenScrollView` does. A failed save
 * of the open project is shown under the header.
 *
 * On a tablet, `isWide` lets the children fill the width. `isCentered` puts them in the middle
 * with the footer right below, for a message and its buttons.
 */
export default function Screen({
  header,
  footer,
  footerStyle,
  isWide = false,
  isCentered = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasCenteredLayout = useIsTablet() && isCentered;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const paddingBottom = useFooterInset();
  return (
    <View style={[styles.fill, padding]}>
      {header}
      {header && <SaveFailureBanner style={styles.banner} />}
      <View style={styles.content}>
        <View
          style={[
            hasCenteredLayout ? styles.centeredBody : styles.fill,
            !isWide && styles.column,
          ]}>
          {children}
        </View>
        {footer && (
          <View
            style={[
              styles.column,
              styles.footer,
              {paddingBottom},
              hasCenteredLayout && styles.centeredFooter,
              footerStyle,
            ]}>
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}
