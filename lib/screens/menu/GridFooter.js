import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Gradient} from '../../components';
import {useFontScale, useFooterInset} from '../../hooks';
import {colors, sizes, spacing} from '../../theme';
import NewProjectButton from './NewProjectButton';

/** The height that the footer covers above the bottom inset. */
export const GRID_FOOTER_HEIGHT = sizes.button + spacing.xxl;

const BUTTON_WIDTH = 152;

const FADE_STOPS = [
  {pos: 0, color: colors.background, opacity: 0},
  {pos: 0.6, color: colors.background, opacity: 0.8},
  {pos: 1, color: colors.background, opacity: 1},
];

const styles = StyleSheet.create({
  fade: {position: 'absolute', left: 0, right: 0, bottom: 0},
  button: {
    position: 'absolute',
    right: spacing.screen,
    boxShadow: `0 4px 24px ${colors.scrim}`,
  },
});

/** Floats the "New piece" button over the bottom of the grid, which fades out behind it. */
export default function GridFooter() {
  const insets = useSafeAreaInsets();
  const bottom = useFooterInset();
  const minWidth = BUTTON_WIDTH * useFontScale();
  return (
    <>
      <Gradient
        isVertical
        stops={FADE_STOPS}
        style={[styles.fade, {height: insets.bottom + GRID_FOOTER_HEIGHT}]}
      />
      <NewProjectButton style={[styles.button, {minWidth, bottom}]} />
    </>
  );
}
