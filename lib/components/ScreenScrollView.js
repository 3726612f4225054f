import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});

/** The scrolling part of a `Screen`, with the screen's margins and a gap between `children`. */
export default function ScreenScrollView({
  hasFooter = false,
  contentContainerStyle,
  ...props
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasFooter ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
