import {LIMITS} from '../../project/limits';
import {isValidName} from '../../project/names';
import InputDialog from './InputDialog';

function parseName(text) {
  if (isValidName(text)) {
    return {value: text};
  }
  return {
    error:
      text === ''
        ? 'Enter a name.'
        : `Use ${LIMITS.nameLength.max} characters or fewer.`,
  };
}

/** Asks for the name of a project or a palette. */
export default function NameDialog({initialName, ...props}) {
  return (
    <InputDialog
      label="Name"
      initialText={initialName}
      submitLabel="Save"
      parseText={parseName}
      {...props}
    />
  );
}
