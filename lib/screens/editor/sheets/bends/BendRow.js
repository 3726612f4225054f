import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, Icon, Text, Touchable} from '../../../../components';
import {colors, radii, spacing} from '../../../../theme';
import BendImage from './BendImage';
import BendPanel from './BendPanel';

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md, borderRadius: radii.card},
  openRow: {marginBottom: spacing.xs, backgroundColor: colors.raised},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: {flex: 1},
  // Reserves space for the action, which lies over the header so that the two are separate controls.
  openTitles: {marginRight: 84},
  action: {position: 'absolute', top: spacing.sm, right: 36},
});

/** One bend of the list, which a tap expands to its `BendPanel`. */
function BendRow({
  itemKey,
  targetId,
  definition,
  bendIndex,
  isOpen,
  addDisabledReason,
  onToggle,
  onAdd,
  onRemove,
}) {
  const {type, label, summary} = definition;
  const isInUse = bendIndex !== undefined;
  const action = isInUse
    ? {label: 'Remove', onPress: () => onRemove(bendIndex)}
    : {
        label: 'Add',
        disabledReason: addDisabledReason,
        onPress: () => onAdd(type),
      };
  return (
    <View style={[styles.row, isOpen && styles.openRow]}>
      <Touchable
        isRepeatable
        label={label}
        accessibilityHint={summary}
        aria-expanded={isOpen}
        onPress={() => onToggle(itemKey)}
        style={styles.header}>
        <BendImage type={type} />
        <View style={[styles.titles, isOpen && styles.openTitles]}>
          <Text variant="bodyBold">{label}</Text>
          {!isOpen && (
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
          )}
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="secondary" />
      </Touchable>
      {isOpen && (
        <>
          <Button
            isCompact
            variant="text"
            {...action}
            accessibilityLabel={`${action.label} ${label}`}
            style={styles.action}
          />

          <BendPanel
            targetId={targetId}
            bendIndex={bendIndex}
            definition={definition}
            addDisabledReason={addDisabledReason}
          />
        </>
      )}
    </View>
  );
}

export default memo(BendRow);
