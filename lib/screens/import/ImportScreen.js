import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {Button, Header, Screen, StatusMessage} from '../../components';
import {describeImportError} from '../../importer';
import {createJobControl} from '../../renderer/job-control';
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
  const [result, setResult] = useState(null);
  const [failure, setFailure] = useState(route.params.failure);

  useEffect(() => {
    if (!file) {
      return undefined;
    }
    const control = createJobControl();
    dispatch(readIncomingFile(file, control)).then(setResult, (error) =>
      setFailure(describeImportError(error)),
    );
    return control.cancel;
  }, [dispatch, file]);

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
