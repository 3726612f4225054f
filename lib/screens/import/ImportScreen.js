import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {Button, Header, Screen, StatusMessage} from '../../components';
import {useJob} from '../../hooks';
import {describeImportError} from '../../importer';
import {readIncomingFile} from '../../store/import';
import ImportChooser from './ImportChooser';
import ImportFailure from './ImportFailure';
import SingleImport from './SingleImport';

/**
 * Validates and previews a file before anything is stored. The route has either the param `file`,
 * an `IncomingFile`, or `failure`, the description of why none could be received.
 */
export default function ImportScreen({navigation, route}) {
  const {file} = route.params;
  const dispatch = useDispatch();
  const readFile = useCallback(
    (signal) => dispatch(readIncomingFile(file, signal)),
    [dispatch, file],
  );
  const {result, error} = useJob(readFile, Boolean(file));
  const failure = error ? describeImportError(error) : route.params.failure;

  if (failure) {
    return <ImportFailure {...failure} />;
  }
  if (!result) {
    return (
      <Screen
        isCentered
        header={<Header title="Import" />}
        footer={<Button label="Cancel" onPress={navigation.goBack} />}>
        <StatusMessage
          isBusy
          title="Opening the file…"
          message={file.name || null}
        />
      </Screen>
    );
  }
  const isSingleProject =
    result.entries.length === 1 &&
    result.palettes.length === 0 &&
    !result.isLibrary;
  const Content = isSingleProject ? SingleImport : ImportChooser;
  return <Content result={result} fileName={file.name} />;
}
