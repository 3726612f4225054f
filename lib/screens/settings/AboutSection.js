import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';

import {Icon, ListRow, Row, Text} from '../../components';
import {useServices} from '../../hooks';
import {sizes} from '../../theme';
import SettingsGroup from './SettingsGroup';

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, justifyContent: 'space-between'},
});

/** The app's version and a link to its licenses. */
export default function AboutSection() {
  const navigation = useNavigation();
  const {deviceCapabilities} = useServices();
  return (
    <SettingsGroup title="About">
      <Row accessible style={styles.row}>
        <Text>Version</Text>
        <Text variant="value" color="secondary">
          {deviceCapabilities.appVersion}
        </Text>
      </Row>
      <ListRow
        label="Licenses"
        style={styles.row}
        onPress={() => navigation.navigate('Licenses')}>
        <Icon icon={ChevronRight} color="secondary" />
      </ListRow>
    </SettingsGroup>
  );
}
