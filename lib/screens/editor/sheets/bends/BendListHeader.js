import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {IconButton, SelectButton, TextField} from '../../../../components';
import {selectTargetIds} from '../../../../store/editor';
import {radii, spacing} from '../../../../theme';
import SheetHeader from '../SheetHeader';
import TargetPicker from '../TargetPicker';

const styles = StyleSheet.create({
  sectionButton: {
    width: '42%',
    marginLeft: 'auto',
    marginRight: spacing.xs,
    borderRadius: radii.round,
  },
  searchField: {flex: 1, marginRight: spacing.xs},
});

/** Chooses the target and jumps to one of `sections`, or edits `query` unless that is `null`. */
export default function BendListHeader({
  targetId,
  sections,
  currentSection,
  query,
  onSectionChange,
  onQueryChange,
}) {
  const targetIds = useSelector(selectTargetIds, shallowEqual);
  if (query !== null) {
    return (
      <SheetHeader>
        <TextField
          autoFocus
          label="Search bends"
          icon={Search}
          returnKeyType="search"
          value={query}
          onChangeText={onQueryChange}
          style={styles.searchField}
        />
        <IconButton
          label="Close search"
          icon={X}
          onPress={() => onQueryChange(null)}
        />
      </SheetHeader>
    );
  }
  return (
    <TargetPicker targetIds={targetIds} selectedTargetId={targetId}>
      <SelectButton
        label="Jump to"
        selectedLabel={currentSection}
        options={sections.map((section) => ({
          value: section,
          label: section,
          isSelected: section === currentSection,
        }))}
        onChange={onSectionChange}
        style={styles.sectionButton}
      />
      <IconButton
        label="Search bends"
        icon={Search}
        onPress={() => onQueryChange('')}
      />
    </TargetPicker>
  );
}
