import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {TargetBadge, Touchable} from '../../../components';
import {getTargetLabel} from '../../../project/targets';
import {selectProject, setSelectedTarget} from '../../../store/editor';
import {colors, radii} from '../../../theme';
import {useTargetAppearance} from '../use-target';

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selectedChip: {borderColor: colors.accent},
});

/** Selects a Move or the Lens. */
export default function TargetChip({targetId, isSelected}) {
  const dispatch = useDispatch();
  const appearance = useTargetAppearance(targetId);
  const label = useSelector((state) =>
    getTargetLabel(selectProject(state), targetId),
  );
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => dispatch(setSelectedTarget(targetId))}
      style={[styles.chip, isSelected && styles.selectedChip]}>
      <TargetBadge {...appearance} />
    </Touchable>
  );
}
