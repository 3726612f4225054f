import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {StyleSheet, View} from 'react-native';

import {
  getTargetAppearance,
  Icon,
  Row,
  TargetBadge,
  Text,
  Touchable,
} from '../../components';
import {getTargetLabel} from '../../project/targets';
import {spacing} from '../../theme';
import {formatChangeValues, getPropertyLabel} from './change-text';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The values move below a label that leaves them no room.
  texts: {
    flex: 1,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    marginLeft: spacing.xs,
  },
  labels: {flexShrink: 1},
});

/** The row that names a change and opens its editor, which then shows the values in its place. */
export default function ChangeSummary({project, change, isExpanded, onPress}) {
  const propertyLabel = getPropertyLabel(change);
  const targetLabel = getTargetLabel(project, change.targetId);
  const [startText, endText] = formatChangeValues(change);
  return (
    <Touchable
      label={`${propertyLabel}, ${targetLabel}, ${startText} to ${endText}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}>
      <TargetBadge {...getTargetAppearance(project, change.targetId)} />
      <Row style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="bodyBold">{propertyLabel}</Text>
          <Text variant="caption" color="secondary">
            {targetLabel}
          </Text>
        </View>
        {!isExpanded && (
          <Row>
            <Text variant="value">{startText}</Text>
            <Icon icon={ArrowRight} color="secondary" size={14} />
            <Text variant="value">{endText}</Text>
          </Row>
        )}
      </Row>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" />
    </Touchable>
  );
}
