import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {StyleSheet, View} from 'react-native';

import {Icon, Row, Text} from '../../../components';
import {LENS_ID} from '../../../project/limits';
import {addBend, setLensEnabled} from '../../../store/editor';
import {spacing} from '../../../theme';
import BendTile from './bends/BendTile';

const EXAMPLE_EDITS = [
  setLensEnabled(true),
  addBend({targetId: LENS_ID, type: 'swirl'}),
];

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  text: {maxWidth: 320, textAlign: 'center'},
});

/** Fills the Lens sheet while the Lens is off. */
export default function LensIntroduction() {
  return (
    <View style={styles.container}>
      <Row>
        <BendTile />
        <Icon icon={ArrowRight} color="secondary" />
        <BendTile edits={EXAMPLE_EDITS} />
      </Row>
      <Text variant="caption" color="secondary" style={styles.text}>
        The Lens is like curved glass in front of the piece. It has a frame and
        one bend of its own, and keeps both while it is off.
      </Text>
    </View>
  );
}
