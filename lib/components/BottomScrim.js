import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import {isDarkBackground} from './color-contrast';
import Gradient from './Gradient';

/** The opacity at the top of the content, which gives text a contrast of 4.5 over white art. */
const CONTENT_OPACITY = 0.66;

const FADE_STOPS = [
  {pos: 0, opacity: 0},
  {pos: 0.3, opacity: 0.1},
  {pos: 0.75, opacity: 0.52},
  {pos: 1, opacity: CONTENT_OPACITY},
];

const CONTENT_STOPS = [
  {pos: 0, opacity: CONTENT_OPACITY},
  {pos: 0.35, opacity: 0.85},
  {pos: 1, opacity: 0.94},
];

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});

/**
 * Keeps `children` legible at the bottom of full-bleed art. The art fades into its `background`
 * from `fadeHeight` points above them; where that color is too light, a solid panel covers it.
 */
export default function BottomScrim({background, fadeHeight = 96, children}) {
  if (!isDarkBackground(background)) {
    return <View style={styles.panel}>{children}</View>;
  }
  const addColor = (stop) => ({...stop, color: background});
  return (
    <View>
      <Gradient
        isVertical
        stops={FADE_STOPS.map(addColor)}
        style={{height: fadeHeight}}
      />
      <View>
        <Gradient
          isVertical
          stops={CONTENT_STOPS.map(addColor)}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </View>
  );
}
