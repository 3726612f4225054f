import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {IconButton} from '../../../components';
import {LIMITS} from '../../../project/limits';
import {
  addMove,
  deleteMove,
  duplicateMove,
  selectMoves,
  selectSelectedTargetId,
} from '../../../store/editor';
import {spacing} from '../../../theme';
import AdvancedControls from './AdvancedControls';
import FrameControls from './FrameControls';
import MoveField from './MoveField';
import SheetScrollView from './SheetScrollView';
import TargetPicker from './TargetPicker';

const styles = StyleSheet.create({
  duplicateButton: {marginLeft: 'auto', marginRight: -spacing.xs},
  deleteButton: {marginRight: -spacing.md},
});

/** Adds, removes, weighs and nudges the Moves. */
export default function MovesSheet() {
  const dispatch = useDispatch();
  const moveId = useSelector(selectSelectedTargetId);
  const moveCount = useSelector((state) => selectMoves(state).length);
  const {min, max} = LIMITS.moveCount;
  const limitReason =
    moveCount === max && `A piece can have up to ${max} Moves.`;
  return (
    <>
      <TargetPicker hasShares>
        <IconButton
          label="Add Move"
          icon={Plus}
          disabledReason={limitReason}
          onPress={() => dispatch(addMove())}
        />
        <IconButton
          label="Duplicate Move"
          icon={Copy}
          variant="plain"
          disabledReason={limitReason}
          onPress={() => dispatch(duplicateMove(moveId))}
          style={styles.duplicateButton}
        />
        <IconButton
          label="Delete Move"
          icon={Trash}
          variant="plain"
          disabledReason={
            moveCount === min && 'A piece needs at least one Move.'
          }
          onPress={() => dispatch(deleteMove(moveId))}
          style={styles.deleteButton}
        />
      </TargetPicker>
      <SheetScrollView>
        <MoveField
          moveId={moveId}
          name="weight"
          label="Weight"
          hint="hold a Move above to see only its part"
          isLogarithmic
        />
        <FrameControls targetId={moveId} />
        <AdvancedControls targetId={moveId}>
          <MoveField
            moveId={moveId}
            name="opacity"
            label="Opacity"
            hint="at 0 it steers but doesn’t draw"
          />
        </AdvancedControls>
      </SheetScrollView>
    </>
  );
}
