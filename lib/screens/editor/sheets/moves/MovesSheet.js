import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Section} from '../../../../components';
import {selectIsMoveExpanded} from '../../../../store/editor';
import {spacing} from '../../../../theme';
import DragSwitches from '../DragSwitches';
import SheetScrollView from '../SheetScrollView';
import StepSizePicker from '../StepSizePicker';
import {useMoveSelection} from '../use-move-selection';
import MoveControls from './MoveControls';
import MoveRow from './MoveRow';
import MovesHeader from './MovesHeader';

const styles = StyleSheet.create({
  precision: {marginTop: spacing.sm},
});

/** Lists the Moves. The row of the selected one expands to its controls. */
export default function MovesSheet() {
  const {moveIds, moveId: selectedMoveId} = useMoveSelection();
  const isExpanded = useSelector(selectIsMoveExpanded);
  return (
    <>
      <MovesHeader moveCount={moveIds.length} moveId={selectedMoveId} />
      <SheetScrollView>
        {moveIds.map((moveId) => {
          const isSelected = moveId === selectedMoveId;
          return (
            <Fragment key={moveId}>
              <MoveRow
                moveId={moveId}
                isSelected={isSelected}
                isExpanded={isSelected && isExpanded}
              />
              {isSelected && isExpanded && <MoveControls moveId={moveId} />}
            </Fragment>
          );
        })}
        {!isExpanded && (
          <Section title="Precision" style={styles.precision}>
            <StepSizePicker />
            <DragSwitches />
          </Section>
        )}
      </SheetScrollView>
    </>
  );
}
