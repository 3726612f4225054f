import {useNavigation} from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';

import {
  IconButton,
  Row,
  SegmentedControl,
  Text,
  Touchable,
  UndoRedoButtons,
} from '../../components';
import {
  fitView,
  selectIsViewMode,
  selectProject,
  setViewMode,
} from '../../store/editor';
import {colors, MAX_ROW_FONT_SCALE, radii, spacing} from '../../theme';

const MODE_OPTIONS = [
  {value: false, label: 'Shape'},
  {value: true, label: 'View'},
];

const styles = StyleSheet.create({
  row: {gap: spacing.xs, pointerEvents: 'box-none'},
  fitButton: {marginLeft: 'auto'},
  modeControl: {flexGrow: 1, maxWidth: 132},
  traceButton: {
    flexGrow: 1,
    maxWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});

/** The row of controls that floats over the bottom of the canvas. */
function Toolbar() {
  const navigation = useNavigation();
  const {dispatch, getState} = useStore();
  const isViewMode = useSelector(selectIsViewMode);
  return (
    <Row style={styles.row}>
      <UndoRedoButtons />
      <IconButton
        label="Fit"
        icon={Scan}
        onPress={() => dispatch(fitView())}
        style={styles.fitButton}
      />
      <SegmentedControl
        isPill
        label="Touch mode"
        options={MODE_OPTIONS}
        value={isViewMode}
        onChange={(value) => dispatch(setViewMode(value))}
        style={styles.modeControl}
      />
      <Touchable
        label="See how"
        onPress={() =>
          navigation.navigate('Trace', {project: selectProject(getState())})
        }
        style={styles.traceButton}>
        <Text variant="captionBold" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          See how
        </Text>
      </Touchable>
    </Row>
  );
}

export default memo(Toolbar);
