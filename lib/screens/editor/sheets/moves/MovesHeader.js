import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button, IconButton, Row, Text} from '../../../../components';
import {LIMITS} from '../../../../project/limits';
import {addMove, deleteMove, duplicateMove} from '../../../../store/editor';
import {spacing} from '../../../../theme';
import SheetHeader from '../SheetHeader';
import {getMoveLimitReason} from './move-text';

const styles = StyleSheet.create({
  title: {flex: 1},
  commands: {gap: 0, marginRight: -spacing.md},
});

/** The number of Moves, and the commands that change it. `moveId` is the selected Move. */
export default function MovesHeader({moveCount, moveId}) {
  const dispatch = useDispatch();
  const {min, max} = LIMITS.moveCount;
  const limitReason = getMoveLimitReason(moveCount);
  return (
    <SheetHeader>
      <Text
        role="heading"
        variant="overline"
        color="secondary"
        style={styles.title}>
        {`Moves · ${moveCount}\u00a0of\u00a0${max}`}
      </Text>
      <Row style={styles.commands}>
        <IconButton
          label="Delete Move"
          icon={Trash}
          variant="plain"
          disabledReason={
            moveCount === min && 'A piece needs at least one Move.'
          }
          onPress={() => dispatch(deleteMove(moveId))}
        />
        <IconButton
          label="Duplicate Move"
          icon={Copy}
          variant="plain"
          disabledReason={limitReason}
          onPress={() => dispatch(duplicateMove(moveId))}
        />
        <Button
          isCompact
          variant="text"
          label="Add Move"
          icon={Plus}
          disabledReason={limitReason}
          onPress={() => dispatch(addMove())}
        />
      </Row>
    </SheetHeader>
  );
}
