import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createBend} from '../../../../engine/bends';
import {createSimilarity} from '../../../../math/affine';
import {colors} from '../../../../theme';
import {createBentGrid, formatGridPath, getGridBounds} from '../../bent-grid';

const SIDE = 44;
const GRID_SIDE = 34;

/** Some bends read the affine, and have no effect when it is the identity. */
const SAMPLE_AFFINE = {a: 1, b: 0.15, c: 0.5, d: 0, e: 0.15, f: 0.5};

/** These bends map the centered unit grid almost onto itself, so they get a wider or offset one. */
const GRID_AFFINES = {
  sinusoidal: createSimilarity({scale: Math.PI / 2}),
  split: createSimilarity({scale: 0.7, x: 0.5, y: 0.5}),
};

const styles = StyleSheet.create({
  image: {
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.background,
  },
});

/** A grid bent by the default settings of the bend `type`. */
function BendImage({type}) {
  const grid = createBentGrid(
    [createBend(type)],
    SAMPLE_AFFINE,
    GRID_AFFINES[type],
  );
  const {x, y, side} = getGridBounds(grid);
  const scale = GRID_SIDE / side;
  const path = formatGridPath(
    grid,
    createSimilarity({scale, x: SIDE / 2 - scale * x, y: SIDE / 2 - scale * y}),
  );
  return (
    <View aria-hidden style={styles.image}>
      <Svg width={SIDE} height={SIDE}>
        <Path
          d={path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={grid.isDotted ? 1 : 0.7}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export default memo(BendImage);
