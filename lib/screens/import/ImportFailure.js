import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';

import {Button, Header, Screen, StatusMessage} from '../../components';
import {useFilePicker} from '../../hooks';

const DEFAULT_DETAIL =
  'It may be damaged, or of another kind. Filigree opens .loci, .flame and .flam3 files, and .ugr, .gradient and .map palettes.';

/** Says that a file was refused. Its props are the result of `describeImportError`. */
export default function ImportFailure({title, detail}) {
  const navigation = useNavigation();
  const pickFile = useFilePicker('replace');
  return (
    <Screen
      isCentered
      header={<Header title="Import" />}
      footer={
        <>
          <Button
            variant="primary"
            label="Choose another file"
            onPress={pickFile}
          />
          <Button label="Close" onPress={navigation.goBack} />
        </>
      }>
      <StatusMessage
        icon={FileX}
        color="warning"
        title={title}
        message={detail ?? DEFAULT_DETAIL}
      />
    </Screen>
  );
}
