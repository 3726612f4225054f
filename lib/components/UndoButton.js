import Undo from 'lucide-react-native/icons/undo-2';
import {useDispatch, useSelector} from 'react-redux';

import {selectCanUndo, undoEdit} from '../store/editor';
import IconButton from './IconButton';

/** Undoes the last edit of the open project. */
export default function UndoButton() {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  return (
    <IconButton
      label="Undo"
      icon={Undo}
      disabledReason={!canUndo && 'Nothing to undo.'}
      onPress={() => dispatch(undoEdit())}
    />
  );
}
