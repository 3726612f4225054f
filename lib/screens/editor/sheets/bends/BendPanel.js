import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Text, UndoableNumberField} from '../../../../components';
import {createAddedBend, getPhaseFields} from '../../../../project/bend-edits';
import {LENS_ID, LIMITS} from '../../../../project/limits';
import {setBendParameter, updateBend} from '../../../../store/editor';
import {showNotice} from '../../../../store/notice-slice';
import {spacing} from '../../../../theme';
import {useBends} from '../../use-target';
import {getAddDisabledReason, getReplacedBendLabel} from './bend-text';
import PhasePicker from './PhasePicker';

/** Bounds a typed parameter whose own range only bounds its slider. */
const TYPED_PARAMETER_RANGE = {min: -10000, max: 10000};

const AMOUNT_SCALE_SLIDER_RANGE = {min: 1, max: 10};

const styles = StyleSheet.create({
  panel: {gap: spacing.xs, paddingBottom: spacing.md},
  description: {marginBottom: spacing.sm},
});

/**
 * The amount, the guide and the parameters of a bend. The amount comes first, so that a long guide
 * cannot push it out of view. Without a `bendIndex` the target does not use the bend: the fields
 * show its defaults, and the first change adds it.
 */
export default function BendPanel({
  item: {definition, bendIndex},
  targetId,
  usedTypes,
  onAdd,
  onLayout,
}) {
  const dispatch = useDispatch();
  const bends = useBends(targetId);
  const usedBend = bends[bendIndex];
  const otherBends =
    targetId === LENS_ID ? [] : bends.filter((_, index) => index !== bendIndex);
  const bend = usedBend ?? createAddedBend(definition.type, otherBends);
  const addDisabledReason = getAddDisabledReason(usedTypes);
  const replacedLabel = getReplacedBendLabel(targetId, usedTypes);
  const addHint = replacedLabel
    ? `changing it replaces ${replacedLabel}`
    : 'changing it adds the bend';

  function editBend(createAction, fields) {
    const createEdit = (index) =>
      createAction({targetId, bendIndex: index, ...fields});
    if (usedBend) {
      dispatch(createEdit(bendIndex));
    } else if (addDisabledReason) {
      dispatch(showNotice(addDisabledReason));
    } else {
      onAdd(createEdit);
    }
  }

  return (
    <View onLayout={onLayout} style={styles.panel}>
      <UndoableNumberField
        label="Amount"
        hint={!usedBend && !addDisabledReason && addHint}
        value={bend.amount}
        range={LIMITS.bendAmount}
        onChange={(amount) => editBend(updateBend, {amount})}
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
      {bend.amountScale !== undefined && (
        <UndoableNumberField
          label="Amount multiplier"
          value={bend.amountScale}
          range={LIMITS.bendAmountScale}
          sliderRange={AMOUNT_SCALE_SLIDER_RANGE}
          onChange={(amountScale) => editBend(updateBend, {amountScale})}
        />
      )}
      {targetId !== LENS_ID && (
        <PhasePicker
          phase={bend.phase}
          onChange={(phase) =>
            editBend(updateBend, getPhaseFields(bend, otherBends, phase))
          }
        />
      )}
    </View>
  );
}
