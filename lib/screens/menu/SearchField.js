import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';

import {IconButton, TextField} from '../../components';
import {colors, spacing} from '../../theme';

const styles = StyleSheet.create({
  field: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
  },
  clearButton: {marginRight: -spacing.md},
});

/** The query that filters the Menu's grid, with a button that clears it. */
export default function SearchField({query, onChange}) {
  return (
    <TextField
      label="Search by name"
      icon={Search}
      value={query}
      autoCapitalize="none"
      returnKeyType="search"
      onChangeText={onChange}
      style={styles.field}>
      {query !== '' && (
        <IconButton
          variant="plain"
          label="Clear search"
          icon={X}
          iconColor={colors.secondary}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </TextField>
  );
}
