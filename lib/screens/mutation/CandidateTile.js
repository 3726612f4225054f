import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {
  cardStyles,
  FlameTile,
  Icon,
  Spinner,
  Text,
  Touchable,
  useWorkerResult,
} from '../../components';

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  stalePicture: {opacity: 0.4},
});

/** One mutation of `project`. The previous one stays, dimmed, until it is ready. */
export default function CandidateTile({
  label,
  project,
  seed,
  strength,
  aspect,
  onChoose,
  style,
}) {
  const request = useMemo(
    () => ({type: 'mutateProject', project, seed, strength, aspect}),
    [aspect, project, seed, strength],
  );
  const {
    result: candidate,
    isPending,
    hasFailed,
    retryRequest,
  } = useWorkerResult(request);
  return (
    <Touchable
      label={hasFailed ? `Retry ${label}` : label}
      disabledReason={isPending && 'This variation is still being made.'}
      onPress={hasFailed ? retryRequest : () => onChoose(candidate)}
      style={[cardStyles.picture, styles.tile, style]}>
      {candidate && (
        <FlameTile
          project={candidate}
          style={[StyleSheet.absoluteFill, isPending && styles.stalePicture]}
        />
      )}
      {isPending && !candidate && <Spinner label="Making a variation" />}
      {hasFailed && (
        <>
          <Icon icon={RefreshCw} color="secondary" />
          <Text variant="caption" color="secondary">
            Retry
          </Text>
        </>
      )}
    </Touchable>
  );
}
