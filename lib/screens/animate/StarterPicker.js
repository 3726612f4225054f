import Orbit from 'lucide-react-native/icons/orbit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import Spline from 'lucide-react-native/icons/spline';
import {StyleSheet} from 'react-native';

import {cardStyles, Icon, Row, Text, Touchable} from '../../components';
import {listStarters} from '../../project/clip';
import {radii, spacing} from '../../theme';
import {PARAM_TEXTS} from './change-text';

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});

const STARTER_TILES = {
  rotation: {label: 'Spin', icon: RotateCw},
  direction: {label: 'Orbit', icon: Orbit},
  size: {label: 'Breathe', icon: Scaling},
  bendAmount: {label: 'Morph', icon: Spline},
};

/** The empty state of the list of changes. `onChoose` receives the fields of a clip. */
export default function StarterPicker({project, onChoose}) {
  return (
    <>
      <Row>
        {listStarters(project).map(({change, loopMode}) => {
          const {label, icon} = STARTER_TILES[change.param];
          return (
            <Touchable
              key={label}
              label={label}
              accessibilityHint={PARAM_TEXTS[change.param].description}
              onPress={() => onChoose({changes: [change], loopMode})}
              style={[cardStyles.card, styles.tile]}>
              <Icon icon={icon} color="accent" size={24} />
              <Text variant="captionBold">{label}</Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="caption" color="secondary">
        Start with a seamless loop, or add your own change.
      </Text>
    </>
  );
}
