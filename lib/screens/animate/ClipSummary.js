import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';

import {Icon, Text, Touchable} from '../../components';
import {colors, spacing} from '../../theme';
import {getSupportedSize} from './clip-requests';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  divider: {borderTopWidth: 1, borderColor: colors.hairline},
  summary: {flex: 1, textAlign: 'right'},
});

/** The row that sums up the settings of `clip`, and opens or closes them. */
export default function ClipSummary({clip, isExpanded, onPress}) {
  const summary = [
    `${clip.durationSec} s`,
    `${clip.fps} fps`,
    clip.format.toUpperCase(),
    getSupportedSize(clip).replace('x', '×'),
  ].join(' · ');
  return (
    <Touchable
      label="Clip settings"
      accessibilityHint={summary}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, !isExpanded && styles.divider]}>
      <Text variant="captionBold">Clip</Text>
      <Text variant="caption" color="secondary" style={styles.summary}>
        {summary}
      </Text>
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} />
    </Touchable>
  );
}
