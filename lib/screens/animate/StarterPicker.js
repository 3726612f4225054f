import Orbit from 'lucide-react-native/icons/orbit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import Spline from 'lucide-react-native/icons/spline';
import {StyleSheet} from 'react-native';

import {Icon, Row, Text} from '../../components';
import {OptionTile} from '../../components/output';
import {listStarters} from '../../project/clip';
import {PARAM_TEXTS} from './change-text';

const styles = StyleSheet.create({
  tiles: {flexWrap: 'wrap'},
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
      <Row style={styles.tiles}>
        {listStarters(project).map(({change, loopMode}) => {
          const {label, icon} = STARTER_TILES[change.param];
          return (
            <OptionTile
              key={label}
              label={label}
              accessibilityHint={PARAM_TEXTS[change.param].description}
              onPress={() => onChoose({changes: [change], loopMode})}>
              <Icon icon={icon} color="accent" size={24} />
            </OptionTile>
          );
        })}
      </Row>
      <Text variant="caption" color="secondary">
        Start with a seamless loop, or add your own change.
      </Text>
    </>
  );
}
