import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Text, UndoableNumberField} from '../../../../components';
import {createBend} from '../../../../engine/bends';
import {LIMITS} from '../../../../project/limits';
import {
  selectBends,
  setBendAmount,
  setBendParameter,
} from '../../../../store/editor';
import {showNotice} from '../../../../store/notice-slice';
import {spacing} from '../../../../theme';
import {editUnusedBend} from './edit-unused-bend';

/** Bounds a typed parameter whose own range only bounds its slider. */
const TYPED_PARAMETER_RANGE = {min: -10000, max: 10000};

const styles = StyleSheet.create({
  panel: {gap: spacing.xs, paddingBottom: spacing.xs},
  description: {marginBottom: spacing.sm},
});

/**
 * The amount, the guide and the parameters of a bend. The amount comes first, so that a long guide
 * cannot push it out of view. Without a `bendIndex` the target does not use the bend: the fields
 * show its defaults, and the first change adds it.
 */
export default function BendPanel({
  targetId,
  bendIndex,
  definition,
  addDisabledReason,
}) {
  const dispatch = useDispatch();
  const {type} = definition;
  const usedBend = useSelector(
    (state) => selectBends(state, targetId)[bendIndex],
  );
  const bend = usedBend ?? createBend(type);

  function editBend(createAction, fields) {
    const createEdit = (index) =>
      createAction({targetId, bendIndex: index, ...fields});
    if (usedBend) {
      dispatch(createEdit(bendIndex));
    } else if (addDisabledReason) {
      dispatch(showNotice(addDisabledReason));
    } else {
      dispatch(editUnusedBend({targetId, type}, createEdit));
    }
  }

  return (
    <View style={styles.panel}>
      <UndoableNumberField
        label="Amount"
        hint={!usedBend && !addDisabledReason && 'changing it adds the bend'}
        value={bend.amount}
        range={LIMITS.bendAmount}
        onChange={(amount) => editBend(setBendAmount, {amount})}
      />
      <Text variant="caption" color="secondary" style={styles.description}>
        {definition.description}
      </Text>
      {definition.parameters.map(
        ({name, label, min, max, isInteger, isRangeStrict}) => (
          <UndoableNumberField
            key={name}
            label={label}
            value={bend.params[name]}
            range={isRangeStrict ? {min, max} : TYPED_PARAMETER_RANGE}
            sliderRange={{min, max}}
            format={{isInteger}}
            onChange={(value) => editBend(setBendParameter, {name, value})}
          />
        ),
      )}
    </View>
  );
}
