import {useNavigation} from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'react-redux';

import {Button, Row, UndoRedoButtons} from '../../components';
import {selectProject} from '../../store/editor';
import {spacing} from '../../theme';
import ViewControls from './ViewControls';

const styles = StyleSheet.create({
  row: {
    justifyContent: 'flex-end',
    gap: 6,
    marginBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  spacer: {flexGrow: 1},
  traceButton: {flexShrink: 1},
});

/**
 * The floating controls over the canvas. `variant` is `wide` or `compact` for one row, or `stacked`
 * for two. Other props go to the `ViewControls`.
 */
function Toolbar({variant, ...props}) {
  const navigation = useNavigation();
  const {getState} = useStore();
  const isStacked = variant === 'stacked';
  const viewControls = (
    <ViewControls isCompact={variant === 'compact'} {...props} />
  );
  return (
    <>
      {isStacked && <Row style={styles.row}>{viewControls}</Row>}
      <Row style={styles.row}>
        <UndoRedoButtons />
        <View style={styles.spacer} />
        {!isStacked && viewControls}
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
