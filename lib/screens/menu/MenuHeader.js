import {useNavigation} from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {StyleSheet} from 'react-native';

import {IconButton, Row, Text} from '../../components';
import {useFilePicker} from '../../hooks';
import {sizes, spacing} from '../../theme';

const styles = StyleSheet.create({
  header: {minHeight: sizes.header, paddingHorizontal: spacing.screen},
  title: {flex: 1},
});

/** The app's name, with the Import and Settings buttons. */
export default function MenuHeader() {
  const navigation = useNavigation();
  const pickFile = useFilePicker();
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="display" style={styles.title}>
        Filigree
      </Text>
      <IconButton label="Import" icon={Import} onPress={pickFile} />
      <IconButton
        label="Settings"
        icon={Settings2}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}
