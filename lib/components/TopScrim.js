import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../theme';
import {isDarkBackground} from './color-contrast';
import Gradient from './Gradient';

const OPACITY_STOPS = [
  {pos: 0, opacity: 0.9},
  {pos: 0.66, opacity: 0.78},
  {pos: 0.84, opacity: 0.26},
  {pos: 1, opacity: 0},
];

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: 0, left: 0, right: 0},
  bar: {backgroundColor: colors.surface},
});

/**
 * Keeps the status bar and a header legible over full-bleed art. The art fades into its
 * `background`; where that is too light for the header's text, a solid bar covers it.
 */
function TopScrim({background}) {
  const height = useSafeAreaInsets().top + sizes.header;
  if (!isDarkBackground(background)) {
    return <View style={[styles.scrim, styles.bar, {height}]} />;
  }
  return (
    <Gradient
      isVertical
      stops={OPACITY_STOPS.map((stop) => ({...stop, color: background}))}
      style={[styles.scrim, {height: height + spacing.xxl}]}
    />
  );
}

export default memo(TopScrim);
