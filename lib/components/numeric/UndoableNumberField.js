import {useUndoStep} from '../../hooks';
import NumberField from './NumberField';

/** A `NumberField` for a value of the open project. Each drag or long press is one undo step. */
export default function UndoableNumberField(props) {
  const {beginUndoStep, endUndoStep} = useUndoStep();
  return (
    <NumberField
      onDragStart={beginUndoStep}
      onDragEnd={endUndoStep}
      {...props}
    />
  );
}
