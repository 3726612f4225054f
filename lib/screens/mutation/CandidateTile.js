import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  cardStyles,
  Icon,
  Spinner,
  Text,
  Touchable,
  useServices,
  useTileRender,
  useWorkerResult,
} from '../../components';
import {colors, spacing} from '../../theme';

const styles = StyleSheet.create({
  picture: {flex: 1, pointerEvents: 'none'},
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
  style,
}) {
  const {PixelView} = useServices();
  const request = useMemo(
    () => ({type: 'mutateProject', project, seed, strength, aspect}),
    [aspect, project, seed, strength],
  );
  const {
    result: candidate,
    hasFailed: hasRequestFailed,
    retryRequest,
  } = useWorkerResult(request);
  const {pixelViewRef, status} = useTileRender(candidate);
  const hasFailed = hasRequestFailed || status === 'failed';
  const isPending = !hasFailed && status === 'pending';
  return (
    <Touchable
      label={hasFailed ? `Retry ${label}` : label}
      disabledReason={isPending && 'This variation is still being made.'}
      onPress={hasFailed ? retryRequest : () => onChoose(candidate)}
      style={[cardStyles.picture, style]}>
      <View style={styles.picture}>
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
