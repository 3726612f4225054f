import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import TextField from '../TextField';
import Dialog from './Dialog';

/**
 * Asks for one value. `parseText` returns `{value}` or `{error}`; the dialog stays open until the
 * text is valid, and also if `onSubmit` resolves with `false`. Other props go to the text field.
 */
export default function InputDialog({
  title,
  initialText,
  submitLabel,
  parseText,
  onSubmit,
  onDismiss,
  ...fieldProps
}) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const isSubmittingRef = useRef(false);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  async function submitText() {
    const result = parseText(text.trim());
    setError(result.error);
    if (result.error || isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const hasFailed = (await onSubmit(result.value)) === false;
    isSubmittingRef.current = false;
    if (hasFailed) {
      // The dialog then moves down, clear of the failure's notice.
      Keyboard.dismiss();
    } else {
      onDismiss();
    }
  }

  return (
    <Dialog
      title={title}
      isDismissable={text === initialText}
      onDismiss={onDismiss}
      actions={[
        {label: 'Cancel', onPress: onDismiss},
        {label: submitLabel, variant: 'primary', onPress: submitText},
      ]}>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </Dialog>
  );
}
