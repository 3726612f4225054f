import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../theme';
import Gradient from './Gradient';

const STOPS = [
  {pos: 0, color: colors.canvas, opacity: 0.9},
  {pos: 0.66, color: colors.canvas, opacity: 0.78},
  {pos: 0.84, color: colors.canvas, opacity: 0.26},
  {pos: 1, color: colors.canvas, opacity: 0},
];

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: 0, left: 0, right: 0},
});

/** Keeps the status bar and a header legible over bright, full-bleed art. */
export default function TopScrim() {
  const height = useSafeAreaInsets().top + sizes.header + spacing.xxl;
  return <Gradient isVertical stops={STOPS} style={[styles.scrim, {height}]} />;
}
