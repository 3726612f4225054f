import {useNavigation} from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {StyleSheet} from 'react-native';

import {IconButton, Row, Text} from '../../components';
import {sizes, spacing} from '../../theme';
import ImportButton from './ImportButton';

const styles = StyleSheet.create({
  header: {minHeight: sizes.header, paddingHorizontal: spacing.screen},
  title: {flex: 1},
});

/** The app's name, with the Import and Settings buttons. */
export default function MenuHeader() {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="display" style={styles.title}>
        Filigree
      </Text>
      <ImportButton />
      <IconButton
        label="Settings"
        icon={Settings2}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}
