import {useNavigation} from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import Move3d from 'lucide-react-native/icons/move-3d';
import Redo from 'lucide-react-native/icons/redo-2';
import Route from 'lucide-react-native/icons/route';
import Scan from 'lucide-react-native/icons/scan';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector, useStore} from 'react-redux';

import {
  Button,
  IconButton,
  Row,
  SegmentedControl,
  UndoButton,
} from '../../components';
import {
  fitView,
  redoEdit,
  selectCanRedo,
  selectProject,
} from '../../store/editor';
import {spacing} from '../../theme';

const MODE_OPTIONS = [
  {value: false, label: 'Shape', icon: Move3d},
  {value: true, label: 'View', icon: Hand},
];

const styles = StyleSheet.create({
  row: {
    justifyContent: 'flex-end',
    gap: 6,
    marginBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  spacer: {flexGrow: 1},
  modes: {width: 172},
  traceButton: {flexShrink: 1},
});

/** The floating controls over the canvas: two rows, or one while a sheet is open. */
function Toolbar({isCompact, isViewMode, onViewModeChange}) {
  const navigation = useNavigation();
  const {dispatch, getState} = useStore();
  const canRedo = useSelector(selectCanRedo);
  const fitButton = (
    <IconButton label="Fit" icon={Scan} onPress={() => dispatch(fitView())} />
  );
  return (
    <>
      {!isCompact && (
        <Row style={styles.row}>
          {fitButton}
          <SegmentedControl
            label="Touch mode"
            options={MODE_OPTIONS}
            value={isViewMode}
            onChange={onViewModeChange}
            style={styles.modes}
          />
        </Row>
      )}
      <Row style={styles.row}>
        <UndoButton />
        <IconButton
          label="Redo"
          icon={Redo}
          disabledReason={!canRedo && 'Nothing to redo.'}
          onPress={() => dispatch(redoEdit())}
        />
        <View style={styles.spacer} />
        {isCompact && (
          <>
            {fitButton}
            <IconButton
              label={
                isViewMode ? 'Switch to Shape mode' : 'Switch to View mode'
              }
              icon={Hand}
              variant={isViewMode ? 'active' : 'raised'}
              onPress={() => onViewModeChange(!isViewMode)}
            />
          </>
        )}
        <Button
          isCompact
          label="See how"
          icon={Route}
          onPress={() =>
            navigation.navigate('Trace', {project: selectProject(getState())})
          }
          style={styles.traceButton}
        />
      </Row>
    </>
  );
}

export default memo(Toolbar);
