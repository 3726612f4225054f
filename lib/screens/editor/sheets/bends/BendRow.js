import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, Icon, Text, Touchable} from '../../../../components';
import {addBend} from '../../../../store/editor';
import {colors, radii, spacing} from '../../../../theme';
import {getAddDisabledReason, getReplacedBendLabel} from './bend-text';
import BendTile from './BendTile';

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md, borderRadius: radii.card},
  openRow: {backgroundColor: colors.raised},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  toggle: {flex: 1, alignSelf: 'stretch'},
  disabledTile: {opacity: 0.3},
  titles: {flex: 1},
});

/**
 * One bend of the list. `children` is its panel while it is open. Its image is rendered only while
 * `isVisible`.
 */
function BendRow({
  item,
  targetId,
  usedTypes,
  height,
  isVisible,
  isPreviewing,
  onToggle,
  onAdd,
  onRemove,
  children,
}) {
  const {type, label, summary} = item.definition;
  const isOpen = Boolean(children);
  const isUsed = item.bendIndex !== undefined;
  const disabledReason = !isUsed && getAddDisabledReason(usedTypes);
  const replacedLabel = !isUsed && getReplacedBendLabel(targetId, usedTypes);
  const edits = useMemo(
    () => (isUsed || disabledReason ? [] : [addBend({targetId, type})]),
    [disabledReason, isUsed, targetId, type],
  );
  const addProps = replacedLabel
    ? {
        label: 'Replace',
        accessibilityLabel: `Replace ${replacedLabel} with ${label}`,
      }
    : {label: 'Add', accessibilityLabel: `Add ${label}`};
  const buttonProps = isUsed
    ? {
        label: 'Remove',
        accessibilityLabel: `Remove ${label}`,
        variant: 'text',
        onPress: onRemove,
      }
    : {...addProps, variant: 'primary', disabledReason, onPress: onAdd};

  return (
    <View style={[styles.row, isOpen && styles.openRow]}>
      <View style={[styles.header, {height}]}>
        <Touchable
          isRepeatable
          label={label}
          accessibilityHint={summary}
          aria-expanded={isOpen}
          onPress={() => onToggle(item)}
          style={[styles.header, styles.toggle]}>
          <BendTile
            edits={edits}
            isPaused={!isVisible}
            style={disabledReason && styles.disabledTile}
          />
          <View style={styles.titles}>
            <Text variant="bodyBold" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
            {(!isOpen || isPreviewing) && (
              <Text
                variant="caption"
                color={isPreviewing ? 'accent' : 'secondary'}
                numberOfLines={2}>
                {isPreviewing ? 'Preview only' : summary}
              </Text>
            )}
          </View>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} color="secondary" />
        </Touchable>
        {isOpen && <Button isCompact {...buttonProps} />}
      </View>
      {children}
    </View>
  );
}

export default memo(BendRow);
