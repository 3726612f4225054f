import Link from 'lucide-react-native/icons/link';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {
  Button,
  Section,
  Text,
  UndoableNumberField,
} from '../../../../components';
import {
  getTransitionProbabilities,
  getTransitionWeight,
} from '../../../../engine/transitions';
import {formatProbability} from '../../../../project/describe-target';
import {LIMITS} from '../../../../project/limits';
import {
  addLinkedMove,
  selectMoves,
  selectTarget,
  updateMove,
  updateTransitionWeight,
} from '../../../../store/editor';
import {spacing} from '../../../../theme';
import {useMoveSelection} from '../use-move-selection';
import {getMoveLimitReason} from './move-text';

const SLIDER_RANGE = {min: 0, max: 3};

const styles = StyleSheet.create({
  resetButton: {marginRight: -spacing.md, marginVertical: -spacing.sm},
});

/** Edits the transition weights from the Move `moveId` to each Move, and adds a linked Move. */
export default function TransitionControls({moveId}) {
  const dispatch = useDispatch();
  const {moveIds} = useMoveSelection();
  const weights = useSelector(
    (state) =>
      selectMoves(state).map((nextMove) =>
        getTransitionWeight(selectTarget(state, moveId), nextMove),
      ),
    shallowEqual,
  );
  const probabilities = useSelector(
    (state) =>
      getTransitionProbabilities(
        selectMoves(state),
        selectTarget(state, moveId),
      ),
    shallowEqual,
  );
  const resetButton = (
    <Button
      isCompact
      variant="text"
      label="Reset"
      accessibilityLabel="Reset Goes to"
      disabledReason={
        weights.every((weight) => weight === 1) && 'Every value is already 1.'
      }
      onPress={() => dispatch(updateMove({moveId, transitionWeights: {}}))}
      style={styles.resetButton}
    />
  );
  return (
    <Section title="Goes to" action={resetButton}>
      <Text variant="caption" color="secondary">
        Makes each Move more or less likely right after this one. Also called
        xaos. With all at 0, the weights alone decide.
      </Text>
      <View>
        {moveIds.map((nextMoveId, index) => (
          <UndoableNumberField
            key={nextMoveId}
            label={`To Move ${index + 1}`}
            hint={`${formatProbability(probabilities[index])} of the time`}
            value={weights[index]}
            range={LIMITS.transitionWeight}
            sliderRange={SLIDER_RANGE}
            onChange={(weight) =>
              dispatch(updateTransitionWeight({moveId, nextMoveId, weight}))
            }
          />
        ))}
      </View>
      <Button
        isCompact
        label="Add linked Move"
        icon={Link}
        disabledReason={getMoveLimitReason(moveIds.length)}
        onPress={() => dispatch(addLinkedMove(moveId))}
      />
      <Text variant="caption" color="secondary">
        A linked Move always follows this one, so its frame and bends reshape
        only this part.
      </Text>
    </Section>
  );
}
