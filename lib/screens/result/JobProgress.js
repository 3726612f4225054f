import {StyleSheet, View} from 'react-native';

import {Button, Row, Text} from '../../components';
import {formatEstimate} from '../../components/output';
import {colors, radii, sizes, spacing} from '../../theme';
import {useRemainingTime} from './use-remaining-time';

const styles = StyleSheet.create({
  // As high as the button that replaces it, so that the image stays where it is.
  status: {minHeight: sizes.button, gap: spacing.sm},
  statusText: {flex: 1},
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  fill: {flex: 1, borderRadius: radii.round, backgroundColor: colors.accent},
});

/** The progress bar of `job`, the time left, and Cancel. */
export default function JobProgress({job, estimatedSec, onCancel}) {
  const remainingSec = useRemainingTime(job.progress, estimatedSec);
  const percent = Math.round(100 * job.progress);
  const statusParts = [
    job.state === 'encoding' ? 'Finishing' : 'Drawing',
    remainingSec && `${formatEstimate(remainingSec)} left`,
  ];
  return (
    <>
      <View style={styles.status}>
        <Row>
          <Text variant="caption" color="secondary" style={styles.statusText}>
            {statusParts.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="value">{percent}%</Text>
        </Row>
        <View
          accessible
          role="progressbar"
          aria-label="Render progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}>
          <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
      </View>
      <Button label="Cancel" onPress={onCancel} />
    </>
  );
}
