import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import {cardStyles, Icon, Spinner, Text, Touchable} from '../../components';
import {useJob, useServices, useTileRender} from '../../hooks';
import {colors, radii, spacing} from '../../theme';
import {requestMutateProject} from '../../workers/requests';

/** The side in points at which a candidate is rendered. */
export const CANDIDATE_SIZE = 96;

const styles = StyleSheet.create({
  tile: {flex: 1, aspectRatio: 1, borderRadius: radii.control},
  image: {flex: 1, pointerEvents: 'none'},
  spinner: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
  failure: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surface,
  },
});

/** One mutation of `project`. The previous one stays, dimmed and disabled, until it is drawn. */
export default function CandidateTile({
  label,
  project,
  seed,
  strength,
  aspect,
  onChoose,
}) {
  const {PixelView, workerPool} = useServices();
  const mutateProject = useCallback(
    (signal) =>
      requestMutateProject(
        workerPool,
        {project, seed, strength, aspect},
        signal,
      ),
    [aspect, project, seed, strength, workerPool],
  );
  const {result: candidate, error, retryJob} = useJob(mutateProject);
  const {pixelViewRef, status} = useTileRender(candidate, CANDIDATE_SIZE);
  const hasFailed = Boolean(error) || status === 'failed';
  const isPending = !hasFailed && status === 'pending';
  return (
    <Touchable
      label={hasFailed ? `Retry ${label}` : label}
      disabledReason={isPending && 'This variation is still being made.'}
      onPress={hasFailed ? retryJob : () => onChoose(candidate)}
      style={[cardStyles.image, styles.tile]}>
      <View style={styles.image}>
        <PixelView ref={pixelViewRef} style={StyleSheet.absoluteFill} />
      </View>
      {isPending && (
        <Spinner label="Making a variation" style={styles.spinner} />
      )}
      {hasFailed && (
        <View style={styles.failure}>
          <Icon icon={RefreshCw} color="secondary" />
          <Text variant="caption" color="secondary">
            Retry
          </Text>
        </View>
      )}
    </Touchable>
  );
}
