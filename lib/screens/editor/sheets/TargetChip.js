import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {TargetBadge, Text, Touchable} from '../../../components';
import {getMoveProbability, getTargetLabel} from '../../../project/targets';
import {
  selectProject,
  setSelectedTarget,
  setSoloMove,
} from '../../../store/editor';
import {colors, radii, spacing} from '../../../theme';
import {useTargetAppearance} from '../use-target';

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selectedChip: {borderColor: colors.accent},
  fraction: {marginRight: spacing.xs},
});

const formatProbability = (fraction) =>
  fraction < 0.005 ? '<1%' : `${Math.round(100 * fraction)}%`;

/** Between `startSolo` and `stopSolo` or unmounting, the canvas shows only the Move `moveId`. */
function useSoloMove(moveId) {
  const dispatch = useDispatch();
  const [isSolo, setIsSolo] = useState(false);
  useEffect(() => {
    if (!isSolo) {
      return undefined;
    }
    dispatch(setSoloMove(moveId));
    return () => dispatch(setSoloMove(null));
  }, [dispatch, isSolo, moveId]);
  return {startSolo: () => setIsSolo(true), stopSolo: () => setIsSolo(false)};
}

/**
 * Selects a Move or the Lens. With `hasProbability` it shows a Move's probability, and a long press
 * renders that Move alone.
 */
export default function TargetChip({targetId, isSelected, hasProbability}) {
  const dispatch = useDispatch();
  const appearance = useTargetAppearance(targetId);
  const label = useSelector((state) =>
    getTargetLabel(selectProject(state), targetId),
  );
  const shareText = useSelector(
    (state) =>
      hasProbability &&
      formatProbability(getMoveProbability(selectProject(state), targetId)),
  );
  const {startSolo, stopSolo} = useSoloMove(targetId);
  return (
    <Touchable
      role="radio"
      label={hasProbability ? `${label}, ${shareText}` : label}
      aria-checked={isSelected}
      onPress={() => dispatch(setSelectedTarget(targetId))}
      onLongPress={hasProbability ? startSolo : undefined}
      onPressOut={stopSolo}
      style={[styles.chip, isSelected && styles.selectedChip]}>
      <TargetBadge {...appearance} />
      {hasProbability && (
        <Text variant="captionBold" style={styles.fraction}>
          {shareText}
        </Text>
      )}
    </Touchable>
  );
}
