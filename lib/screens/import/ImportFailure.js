import {useNavigation} from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import FileX from 'lucide-react-native/icons/file-x';

import {Button, Header, Screen, StatusMessage} from '../../components';
import {useClipboardImport, useFilePicker} from '../../hooks';

const FILE_DETAIL =
  'It may be damaged, or of another kind. Filigree opens .loci, .flame and .flam3 files, and .ugr, .gradient, .ggr and .map palettes.';
const CLIPBOARD_DETAIL =
  'Copy a flame’s text, from <flame to </flame>, then paste again. Other text around it is fine.';

function describeFailure({title, detail, isPasted}) {
  if (!isPasted) {
    return {icon: FileX, title, message: detail ?? FILE_DETAIL};
  }
  return {
    icon: ClipboardX,
    title: detail ? 'The pasted text can’t be opened.' : 'No flame to paste',
    message: detail ?? CLIPBOARD_DETAIL,
  };
}

/**
 * Says why an import failed. `failure` is the result of `describeImportError`. `onRetry` reads the
 * same input again, and is omitted if there is none.
 */
export default function ImportFailure({failure, isPasted = false, onRetry}) {
  const navigation = useNavigation();
  const pickFile = useFilePicker('replace');
  const pasteText = useClipboardImport('replace');
  const otherInputAction = isPasted
    ? {label: 'Paste again', onPress: pasteText}
    : {label: 'Choose another file', onPress: pickFile};
  const mainAction =
    failure.isRetryable && onRetry
      ? {label: 'Retry', onPress: onRetry}
      : otherInputAction;
  return (
    <Screen
      isCentered
      header={<Header title="Import" />}
      footer={
        <>
          <Button variant="primary" {...mainAction} />
          <Button label="Close" onPress={navigation.goBack} />
        </>
      }>
      <StatusMessage
        color="warning"
        {...describeFailure({...failure, isPasted})}
      />
    </Screen>
  );
}
