import {UndoableNumberField} from '../../../components';
import {LIMITS} from '../../../project/limits';
import {useProjectField} from './use-project-field';

/** A `NumberField` for the field `name` of the project. */
export default function ProjectField({name, ...props}) {
  const [value, setValue] = useProjectField(name);
  return (
    <UndoableNumberField
      value={value}
      range={LIMITS[name]}
      onChange={setValue}
      {...props}
    />
  );
}
