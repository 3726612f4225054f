import {StyleSheet, View} from 'react-native';

import {Row} from '../../components';
import {spacing} from '../../theme';
import CandidateTile from './CandidateTile';

const CANDIDATE_NUMBER_ROWS = [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
];

const styles = StyleSheet.create({
  grid: {gap: spacing.sm, marginBottom: spacing.xs},
});

/** Eight mutations, whose seeds follow `seed`. Other props go to each `CandidateTile`. */
export default function MutationGrid({seed, ...candidateProps}) {
  return (
    <View style={styles.grid}>
      {CANDIDATE_NUMBER_ROWS.map((numbers) => (
        <Row key={numbers[0]}>
          {numbers.map((number) => (
            <CandidateTile
              key={number}
              label={`Variation ${number}`}
              seed={seed + number}
              {...candidateProps}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}
