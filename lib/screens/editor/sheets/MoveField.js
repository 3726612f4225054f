import {useDispatch, useSelector} from 'react-redux';

import {UndoableNumberField} from '../../../components';
import {LIMITS} from '../../../project/limits';
import {selectTarget, updateMove} from '../../../store/editor';

/** A `NumberField` for the field `name` of a Move. */
export default function MoveField({moveId, name, ...props}) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectTarget(state, moveId)[name]);
  return (
    <UndoableNumberField
      value={value}
      range={LIMITS[name]}
      onChange={(nextValue) =>
        dispatch(updateMove({moveId, [name]: nextValue}))
      }
      {...props}
    />
  );
}
