import {StyleSheet, View} from 'react-native';

import {cardStyles, FlameTile, Row, Text} from '../../components';
import {useLayoutSize} from '../../hooks';
import {colors, spacing} from '../../theme';
import CandidateTile from './CandidateTile';

/** Candidate numbers by position; `null` is the current project. */
const GRID_ROWS = [
  [1, 2, 3],
  [4, null, 5],
  [6, 7, 8],
];

/** Holds the hint at the largest text size. */
const HINT_HEIGHT = 34;

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  current: {borderWidth: 2, borderColor: colors.accent},
});

/** `project` in the middle of eight mutations, as large as its parent allows. */
export default function MutationGrid({project, seed, ...candidateProps}) {
  const [size, handleLayout] = useLayoutSize();
  const side =
    size &&
    (Math.min(size.width, size.height - HINT_HEIGHT) - 2 * spacing.sm) /
      GRID_ROWS.length;
  const tileSize = {width: side, height: side};

  const renderTile = (number) =>
    number === null ? (
      <View
        key="current"
        accessible
        role="img"
        aria-label="Current version"
        style={[cardStyles.image, styles.current, tileSize]}>
        <FlameTile project={project} />
      </View>
    ) : (
      <CandidateTile
        key={number}
        label={`Variation ${number}`}
        project={project}
        seed={seed + number}
        style={tileSize}
        {...candidateProps}
      />
    );

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {size &&
        GRID_ROWS.map((numbers) => (
          <Row key={numbers[0]}>{numbers.map(renderTile)}</Row>
        ))}
      <Text variant="caption" color="secondary">
        Tap a variation to go on from it.
      </Text>
    </View>
  );
}
