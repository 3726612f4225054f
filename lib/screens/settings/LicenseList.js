import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import licenses from '../../../assets/licenses.json';
import {Icon, ListRow, Text} from '../../components';
import {colors, spacing} from '../../theme';

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen},
  introduction: {marginBottom: spacing.md},
  row: {borderTopWidth: 1, borderColor: colors.hairline},
});

/** The output of `npm run generate:licenses`, one row for each font or package. */
export default function LicenseList({onSelect}) {
  const insets = useSafeAreaInsets();
  const renderItem = ({item}) => (
    <ListRow
      label={item.name}
      description={item.license}
      style={styles.row}
      onPress={() => onSelect(item)}>
      <Icon icon={ChevronRight} color="secondary" />
    </ListRow>
  );
  return (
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
  );
}
