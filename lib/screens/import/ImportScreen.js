import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {Button, Header, Screen, StatusMessage} from '../../components';
import {useJob} from '../../hooks';
import {describeImportError} from '../../importer';
import {readIncomingFile, readPastedText} from '../../store/import';
import ImportChooser from './ImportChooser';
import ImportFailure from './ImportFailure';
import SingleImport from './SingleImport';

/**
 * Validates and previews its input before anything is stored. The route has one of three params:
 * `file`, an `IncomingFile`; `text`, from the clipboard; or `failure`, the description of why no
 * file could be received.
 */
export default function ImportScreen({navigation, route}) {
  const {file, text, failure} = route.params;
  const dispatch = useDispatch();
  const readInput = useCallback(
    (signal) =>
      dispatch(
        file ? readIncomingFile(file, signal) : readPastedText(text, signal),
      ),
    [dispatch, file, text],
  );
  const {result, error, retryJob} = useJob(readInput, !failure);

  if (failure) {
    return <ImportFailure failure={failure} />;
  }
  if (error) {
    return (
      <ImportFailure
        failure={describeImportError(error)}
        isPasted={!file}
        onRetry={retryJob}
      />
    );
  }
  if (!result) {
    return (
      <Screen
        isCentered
        header={<Header title="Import" />}
        footer={<Button label="Cancel" onPress={navigation.goBack} />}>
        <StatusMessage
          isBusy
          title={file ? 'Opening the file…' : 'Reading the text…'}
          message={file?.name || null}
        />
      </Screen>
    );
  }
  const isSingleProject =
    result.entries.length === 1 &&
    result.palettes.length === 0 &&
    !result.isLibrary;
  const Content = isSingleProject ? SingleImport : ImportChooser;
  return <Content result={result} fileName={file?.name ?? 'pasted text'} />;
}
