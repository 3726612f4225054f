import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Palette from 'lucide-react-native/icons/palette';
import Video from 'lucide-react-native/icons/video';
import {StyleSheet, View} from 'react-native';

import {
  getTargetAppearance,
  Icon,
  Row,
  TargetBadge,
  Text,
  Touchable,
} from '../../components';
import {CAMERA_ID, COLORS_ID, LIMITS} from '../../project/limits';
import {spacing} from '../../theme';
import {
  describeClipTarget,
  formatChangeValues,
  getPropertyLabel,
} from './change-text';

const TARGET_ICONS = new Map([
  [CAMERA_ID, Video],
  [COLORS_ID, Palette],
]);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  // The values move below a label that leaves them no room.
  texts: {
    flex: 1,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    marginLeft: spacing.xs,
  },
  labels: {flexShrink: 1},
  warning: {width: '100%'},
});

/** The row that names a change and opens its editor, which then shows the values in its place. */
export default function ChangeSummary({
  project,
  change,
  index,
  warning,
  isExpanded,
  onPress,
}) {
  const {targetId} = change;
  const propertyLabel = getPropertyLabel(change);
  const targetLabel = describeClipTarget(project, targetId).label;
  const [startText, endText] = formatChangeValues(change);
  return (
    <Touchable
      label={`${propertyLabel}, ${targetLabel}, ${startText} to ${endText}`}
      accessibilityHint={warning}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}>
      {TARGET_ICONS.has(targetId) ? (
        <Icon icon={TARGET_ICONS.get(targetId)} color="accent" size={24} />
      ) : (
        <TargetBadge {...getTargetAppearance(project, targetId)} />
      )}
      <Row style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="bodyBold">{propertyLabel}</Text>
          <Text variant="caption" color="secondary">
            {`${targetLabel} · ${index + 1} of ${LIMITS.changeCount.max}`}
          </Text>
        </View>
        {!isExpanded && (
          <Row>
            <Text variant="value">{startText}</Text>
            <Icon icon={ArrowRight} color="secondary" size={14} />
            <Text variant="value">{endText}</Text>
          </Row>
        )}
        {warning && (
          <Text variant="caption" color="warning" style={styles.warning}>
            {warning}
          </Text>
        )}
      </Row>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" />
    </Touchable>
  );
}
