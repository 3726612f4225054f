import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  redoEdit,
  selectCanRedo,
  selectCanUndo,
  undoEdit,
} from '../store/editor';
import {colors, radii} from '../theme';
import IconButton from './IconButton';

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});

/** Undo and Redo for the open project. `useUndoScope` limits them to the edits of one screen. */
export default function UndoRedoButtons() {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  return (
    <View style={styles.group}>
      <IconButton
        isRepeatable
        label="Undo"
        icon={Undo}
        variant="plain"
        disabledReason={!canUndo && 'Nothing to undo.'}
        onPress={() => dispatch(undoEdit())}
      />
      <IconButton
        isRepeatable
        label="Redo"
        icon={Redo}
        variant="plain"
        disabledReason={!canRedo && 'Nothing to redo.'}
        onPress={() => dispatch(redoEdit())}
      />
    </View>
  );
}
