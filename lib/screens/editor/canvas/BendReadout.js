import {StyleSheet} from 'react-native';

import {formatNumber, Row, Text} from '../../../components';
import {getBendDefinition} from '../../../engine/bends';
import {colors, radii, spacing} from '../../../theme';

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    alignSelf: 'center',
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
});

/** The name and amount of a dragged bend. It is centered on `top`, away from the pointer. */
export default function BendReadout({bend, top}) {
  return (
    <Row style={[styles.readout, {top}]}>
      <Text variant="captionBold">{getBendDefinition(bend.type).label}</Text>
      <Text variant="value" color="accent">
        {formatNumber(bend.amount)}
      </Text>
    </Row>
  );
}
