import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet, View} from 'react-native';

import {Gradient, Icon, Row, Text} from '../../../components';
import {colors} from '../../../theme';

const FADE_STOPS = [
  {pos: 0, color: colors.surface, opacity: 0},
  {pos: 0.55, color: colors.surface, opacity: 1},
];

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 36,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  label: {gap: 2, marginBottom: 2},
});

/** Fades the bottom edge of a scroll view and says that more lies below. Touches pass through. */
export default function OverflowIndicator() {
  return (
    <View aria-hidden style={styles.indicator}>
      <Gradient isVertical stops={FADE_STOPS} style={StyleSheet.absoluteFill} />
      <Row style={styles.label}>
        <Text variant="label" color="secondary">
          More below
        </Text>
        <Icon icon={ChevronDown} color="secondary" size={14} />
      </Row>
    </View>
  );
}
