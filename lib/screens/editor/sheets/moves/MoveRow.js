import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {
  Icon,
  IconButton,
  TargetBadge,
  Text,
  Touchable,
} from '../../../../components';
import {formatProbability} from '../../../../project/describe-target';
import {getMoveProbability, getTargetLabel} from '../../../../project/targets';
import {
  selectProject,
  selectTarget,
  setMoveExpanded,
  setSelectedTarget,
  toggleMoveVisibility,
} from '../../../../store/editor';
import {colors, radii, sizes, spacing} from '../../../../theme';
import {useTargetAppearance} from '../../use-target';
import {getMoveCaption, getMoveName} from './move-text';
import MoveTile from './MoveTile';
import {useSoloMove} from './use-solo-move';

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs / 2,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
  },
  selectedRow: {backgroundColor: colors.raised},
  hiddenTile: {opacity: 0.35},
  texts: {flex: 1},
  // Reserves space for the button, which lies over the row so that the two are separate controls.
  probability: {marginRight: sizes.touchTarget - spacing.sm},
  visibilityButton: {position: 'absolute', right: spacing.sm + sizes.icon},
});

function selectRowContent(state, moveId) {
  const project = selectProject(state);
  const move = selectTarget(state, moveId);
  return {
    label: getTargetLabel(project, moveId),
    name: getMoveName(move),
    caption: getMoveCaption(project, move),
    probabilityText: formatProbability(getMoveProbability(project, moveId)),
    isHidden: move.opacity === 0,
  };
}

/** One Move of the list. A tap selects and expands it, and a long press plots it alone. */
function MoveRow({moveId, isSelected, isExpanded}) {
  const dispatch = useDispatch();
  const appearance = useTargetAppearance(moveId);
  const {label, name, caption, probabilityText, isHidden} = useSelector(
    (state) => selectRowContent(state, moveId),
    shallowEqual,
  );
  const {isSolo, startSolo, stopSolo} = useSoloMove(moveId);

  function toggleRow() {
    dispatch(setSelectedTarget(moveId));
    dispatch(setMoveExpanded(!isExpanded));
  }

  return (
    <View style={styles.container}>
      <Touchable
        label={`${label}, ${name}, ${probabilityText}`}
        accessibilityHint={caption}
        aria-expanded={isExpanded}
        onPress={toggleRow}
        onLongPress={startSolo}
        onPressOut={stopSolo}
        style={[styles.row, isSelected && styles.selectedRow]}>
        <View style={isHidden && styles.hiddenTile}>
          <MoveTile moveId={moveId} />
        </View>
        <TargetBadge {...appearance} />
        <View style={styles.texts}>
          <Text
            variant="bodyBold"
            color={isHidden ? 'secondary' : 'text'}
            numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {isSolo ? 'Shown alone' : caption}
          </Text>
        </View>
        <Text variant="value" color="secondary" style={styles.probability}>
          {probabilityText}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" />
      </Touchable>
      <IconButton
        label={`${isHidden ? 'Show' : 'Hide'} ${label}`}
        icon={isHidden ? EyeOff : Eye}
        variant="plain"
        onPress={() => dispatch(toggleMoveVisibility(moveId))}
        style={styles.visibilityButton}
      />
    </View>
  );
}

export default memo(MoveRow);
