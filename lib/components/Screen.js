import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, spacing} from '../theme';

const styles = StyleSheet.create({
  screen: {flex: 1, width: '100%', alignSelf: 'center'},
  narrow: {maxWidth: sizes.maxContentWidth},
  body: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});

/**
 * A column inside the safe area: `header`, `children`, and a fixed `footer`. Without a footer the
 * children reach the bottom edge and keep clear of it themselves, as `ScreenScrollView` does.
 * `isWide` lifts the width limit, for grids.
 */
export default function Screen({header, footer, isWide = false, children}) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, !isWide && styles.narrow, padding]}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer && (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg)},
          ]}>
          {footer}
        </View>
      )}
    </View>
  );
}
