import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {TargetBadge, Text, Touchable} from '../../../components';
import {getMoveShare, getTargetLabel} from '../../../project/targets';
import {selectProject, setSelectedTarget} from '../../../store/editor';
import {colors, radii, spacing} from '../../../theme';
import {useTargetAppearance} from '../use-target';
import {useSoloMove} from './use-solo-move';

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
  share: {marginRight: spacing.xs},
});

const formatShare = (share) =>
  share < 0.005 ? '<1%' : `${Math.round(100 * share)}%`;

/**
 * Selects a Move or the Lens. With `hasShare` it shows a Move's probability, and a long press
 * renders that Move alone.
 */
export default function TargetChip({targetId, isSelected, hasShare}) {
  const dispatch = useDispatch();
  const appearance = useTargetAppearance(targetId);
  const label = useSelector((state) =>
    getTargetLabel(selectProject(state), targetId),
  );
  const shareText = useSelector(
    (state) =>
      hasShare && formatShare(getMoveShare(selectProject(state), targetId)),
  );
  const {startSolo, stopSolo} = useSoloMove(targetId);
  return (
    <Touchable
      role="radio"
      label={hasShare ? `${label}, ${shareText}` : label}
      aria-checked={isSelected}
      onPress={() => dispatch(setSelectedTarget(targetId))}
      onLongPress={hasShare ? startSolo : undefined}
      onPressOut={stopSolo}
      style={[styles.chip, isSelected && styles.selectedChip]}>
      <TargetBadge {...appearance} />
      {hasShare && (
        <Text variant="captionBold" style={styles.share}>
          {shareText}
        </Text>
      )}
    </Touchable>
  );
}
