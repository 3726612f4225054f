import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import licenses from '../../../assets/licenses.json';
import {Dialog, Header, ListRow, Screen, Text} from '../../components';
import {colors, spacing} from '../../theme';

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen},
  introduction: {marginBottom: spacing.md},
  row: {borderTopWidth: 1, borderColor: colors.hairline},
});

/** Lists the fonts and packages in the app; each opens its license text. */
export default function LicensesScreen() {
  const insets = useSafeAreaInsets();
  const [selectedLicense, setSelectedLicense] = useState(null);
  const closeDialog = () => setSelectedLicense(null);

  const renderItem = ({item}) => (
    <ListRow
      label={item.name}
      style={styles.row}
      onPress={() => setSelectedLicense(item)}>
      <Text variant="value" color="secondary">
        {item.license}
      </Text>
    </ListRow>
  );

  return (
    <Screen header={<Header title="Licenses" />}>
      <FlatList
        data={licenses}
        keyExtractor={({name}) => name}
        renderItem={renderItem}
        initialNumToRender={20}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + spacing.lg},
        ]}
        ListHeaderComponent={
          <Text color="secondary" style={styles.introduction}>
            Filigree is made with these open-source fonts and libraries.
          </Text>
        }
      />
      {selectedLicense && (
        <Dialog
          title={selectedLicense.name}
          actions={[{label: 'Close', onPress: closeDialog}]}
          onDismiss={closeDialog}>
          <Text variant="caption" color="secondary">
            {selectedLicense.text}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}
