import {LIMITS} from '../../project/limits';
import {isBlankName, isValidName} from '../../project/names';
import InputDialog from './InputDialog';

function parseName(text) {
  if (isBlankName(text)) {
    return {error: 'Enter a name.'};
  }
  return isValidName(text)
    ? {value: text}
    : {error: `Use ${LIMITS.nameLength.max} characters or fewer.`};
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
