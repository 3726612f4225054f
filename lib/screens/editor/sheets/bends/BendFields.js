import {useDispatch, useSelector} from 'react-redux';

import {NumberField} from '../../../../components';
import {LIMITS} from '../../../../project/limits';
import {
  selectBends,
  setBendAmount,
  setBendParameter,
} from '../../../../store/editor';

/** Bounds a typed parameter whose own range only bounds its slider. */
const LOOSE_PARAMETER_RANGE = {min: -10000, max: 10000};

/** The amount and the parameters of one of a target's bends. */
export default function BendFields({targetId, bendIndex, definition}) {
  const dispatch = useDispatch();
  const bend = useSelector((state) => selectBends(state, targetId)[bendIndex]);
  return (
    <>
      <NumberField
        label="Amount"
        value={bend.amount}
        range={LIMITS.bendAmount}
        onChange={(amount) =>
          dispatch(setBendAmount({targetId, bendIndex, amount}))
        }
      />
      {definition.parameters.map(
        ({name, label, min, max, isInteger, isRangeStrict}) => (
          <NumberField
            key={name}
            label={label}
            value={bend.params[name]}
            range={isRangeStrict ? {min, max} : LOOSE_PARAMETER_RANGE}
            sliderRange={{min, max}}
            format={{isInteger}}
            onChange={(value) =>
              dispatch(setBendParameter({targetId, bendIndex, name, value}))
            }
          />
        ),
      )}
    </>
  );
}
