import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createSymmetryAffines} from '../../../engine/symmetry';
import {useLayoutSize} from '../../../hooks';
import {colors} from '../../../theme';

/** A petal that curls to one side, so that its mirror image differs from it. */
const PETAL_PATH = 'M1 -8C-3 -22 -6 -46 10 -46C28 -45 16 -22 1 -8Z';

const SIDE_RANGE = {min: 64, max: 180};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  diagram: {position: 'absolute'},
});

/** Shows the copies that the symmetry makes of one petal, if the sheet has space left for it. */
export default function SymmetryDiagram({symmetry, isMirrored}) {
  const [size, handleLayout] = useLayoutSize();
  const side = Math.min(size?.height ?? 0, SIDE_RANGE.max);
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.container}>
      {side >= SIDE_RANGE.min && (
        <Svg
          width={side}
          height={side}
          viewBox="-50 -50 100 100"
          style={styles.diagram}>
          {createSymmetryAffines({symmetry, isMirrored}).map(
            ({a, b, d, e}, index) => (
              <Path
                key={index}
                d={PETAL_PATH}
                transform={`matrix(${[a, d, b, e].map((value) => value.toFixed(4)).join(' ')} 0 0)`}
                fill={index === 0 ? colors.accent : colors.secondary}
                fillOpacity={index === 0 ? 1 : 0.3}
              />
            ),
          )}
        </Svg>
      )}
    </View>
  );
}
