import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {IconButton} from '../../../components';
import {LIMITS} from '../../../project/limits';
import {addMove, deleteMove, duplicateMove} from '../../../store/editor';
import {spacing} from '../../../theme';
import AdvancedControls from './AdvancedControls';
import AffineControls from './AffineControls';
import MoveField from './MoveField';
import SheetScrollView from './SheetScrollView';
import TargetPicker from './TargetPicker';
import {useMoveSelection} from './use-move-selection';

const styles = StyleSheet.create({
  duplicateButton: {marginLeft: 'auto', marginRight: -spacing.xs},
  deleteButton: {marginRight: -spacing.md},
});

/** Adds and deletes Moves, and edits the weight and the affine of the selected one. */
export default function MovesSheet() {
  const dispatch = useDispatch();
  const {moveIds, moveId} = useMoveSelection();
  const moveCount = moveIds.length;
  const {min, max} = LIMITS.moveCount;
  const limitReason =
    moveCount === max && `A piece can have up to ${max} Moves.`;
  return (
    <>
      <TargetPicker
        hasProbabilities
        targetIds={moveIds}
        selectedTargetId={moveId}>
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
          hint="hold a Move to see its part"
          isLogarithmic
        />
        <AffineControls targetId={moveId} />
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
