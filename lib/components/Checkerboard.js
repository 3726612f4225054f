import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Pattern, Rect} from 'react-native-svg';

import {colors} from '../theme';

const CELL_SIZE = 8;
const CELL_PROPS = {width: CELL_SIZE, height: CELL_SIZE, fill: colors.selected};

const styles = StyleSheet.create({
  board: {...StyleSheet.absoluteFill, backgroundColor: colors.raised},
});

/** Fills its parent with the pattern that stands for transparency. */
export default function Checkerboard() {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={styles.board}>
      <Defs>
        <Pattern
          id={patternId}
          width={2 * CELL_SIZE}
          height={2 * CELL_SIZE}
          patternUnits="userSpaceOnUse">
          <Rect {...CELL_PROPS} />
          <Rect x={CELL_SIZE} y={CELL_SIZE} {...CELL_PROPS} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
