import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {IconButton, Text, TextField} from '../../../../components';
import {LENS_ID, LIMITS} from '../../../../project/limits';
import {
  selectBends,
  selectSelectedTargetId,
  selectTargetIds,
} from '../../../../store/editor';
import {spacing} from '../../../../theme';
import SheetHeader from '../SheetHeader';
import TargetPicker from '../TargetPicker';
import BendList from './BendList';

const styles = StyleSheet.create({
  count: {flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.sm},
  lastButton: {marginRight: -spacing.md},
  searchField: {flex: 1},
});

/** Chooses and tunes the bends of the selected Move or the Lens. */
export default function BendsSheet({onSearchingChange}) {
  const targetIds = useSelector(selectTargetIds, shallowEqual);
  const targetId = useSelector(selectSelectedTargetId);
  const bendCount = useSelector((state) => selectBends(state, targetId).length);
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;
  const countText =
    targetId === LENS_ID
      ? `${bendCount} of 1 bend`
      : `${bendCount} of ${LIMITS.bendCount.max} bends`;

  useEffect(() => {
    onSearchingChange(isSearching);
    return () => onSearchingChange(false);
  }, [isSearching, onSearchingChange]);

  return (
    <>
      {query === null ? (
        <TargetPicker targetIds={targetIds} selectedTargetId={targetId}>
          <Text variant="caption" color="secondary" style={styles.count}>
            {countText}
          </Text>
          <IconButton
            label="Search bends"
            icon={Search}
            variant="plain"
            onPress={() => setQuery('')}
            style={styles.lastButton}
          />
        </TargetPicker>
      ) : (
        <SheetHeader>
          <TextField
            autoFocus
            label="Search bends"
            icon={Search}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
            style={styles.searchField}
          />
          <IconButton
            label="Close search"
            icon={X}
            variant="plain"
            onPress={() => setQuery(null)}
            style={styles.lastButton}
          />
        </SheetHeader>
      )}
      <BendList key={targetId} targetId={targetId} query={query ?? ''} />
    </>
  );
}
