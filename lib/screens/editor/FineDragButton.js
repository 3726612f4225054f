import Crosshair from 'lucide-react-native/icons/crosshair';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Icon, Text, Touchable} from '../../components';
import {
  selectIsFineDragEnabled,
  selectIsSelectionSensitive,
  selectIsViewMode,
  setFineDragEnabled,
} from '../../store/editor';
import {colors, radii, spacing} from '../../theme';

const styles = StyleSheet.create({
  target: {alignSelf: 'flex-end', justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  enabledChip: {backgroundColor: colors.accent},
});

const selectIsOffered = (state) =>
  !selectIsViewMode(state) &&
  (selectIsFineDragEnabled(state) || selectIsSelectionSensitive(state));

/** Switches fine dragging. It appears for a sensitive Move, and stays while it is on. */
export default function FineDragButton() {
  const dispatch = useDispatch();
  const isOffered = useSelector(selectIsOffered);
  const isEnabled = useSelector(selectIsFineDragEnabled);
  const color = isEnabled ? 'background' : 'text';
  return (
    isOffered && (
      <Touchable
        role="switch"
        label="Fine drag"
        accessibilityHint="Frames move a tenth as far as your finger"
        aria-checked={isEnabled}
        onPress={() => dispatch(setFineDragEnabled(!isEnabled))}
        style={styles.target}>
        <View style={[styles.chip, isEnabled && styles.enabledChip]}>
          <Icon icon={Crosshair} color={color} size={16} />
          <Text variant="captionBold" color={color}>
            Fine drag
          </Text>
        </View>
      </Touchable>
    )
  );
}
