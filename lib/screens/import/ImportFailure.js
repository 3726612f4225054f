import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import {StyleSheet} from 'react-native';

import {Button, Header, Screen, StatusMessage, Text} from '../../components';
import {spacing} from '../../theme';
import {useFilePicker} from './use-file-sources';

const styles = StyleSheet.create({
  hint: {marginBottom: spacing.sm, textAlign: 'center'},
});

/** Says that a file was refused. Its props are the result of `describeImportError`. */
export default function ImportFailure({title, detail}) {
  const navigation = useNavigation();
  const pickFile = useFilePicker('replace');
  return (
    <Screen
      header={<Header title="Import" />}
      footer={
        <>
          <Text variant="caption" color="secondary" style={styles.hint}>
            Filigree opens .loci, .flame and .flam3 files, and .ugr, .gradient
            and .map palettes.
          </Text>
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
        message={detail}
      />
    </Screen>
  );
}
