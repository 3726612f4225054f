import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {Section, Text} from '../../../../components';
import {addBend, removeBend, setCurrentBend} from '../../../../store/editor';
import {spacing} from '../../../../theme';
import {useBends} from '../../use-target';
import {getAddDisabledReason} from './add-disabled-reason';
import {createBendListItems} from './bend-list';
import BendRow from './BendRow';

/** Leaves room to scroll the last row up before its panel has been laid out. */
const END_PADDING = 120;

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: END_PADDING,
  },
  heading: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  empty: {padding: spacing.screen, textAlign: 'center'},
});

/** The bends that match `query`, with at most one panel open. Opening a panel edits nothing. */
export default function BendList({targetId, query}) {
  const dispatch = useDispatch();
  const bends = useBends(targetId);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [openKey, setOpenKey] = useState(null);
  // A bend that its own slider adds stays under the pointer until its panel closes.
  const [pinnedType, setPinnedType] = useState(null);
  const items = createBendListItems(bends, query, pinnedType);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  const togglePanel = useLatestCallback((key) => {
    Keyboard.dismiss();
    setPinnedType(null);
    if (key === openKey) {
      setOpenKey(null);
      return;
    }
    setOpenKey(key);
    const index = items.findIndex((item) => item.key === key);
    const {definition, bendIndex} = items[index];
    if (bendIndex === undefined) {
      setPinnedType(definition.type);
    } else {
      dispatch(setCurrentBend({targetId, type: definition.type}));
    }
    listRef.current.scrollToIndex({
      index,
      viewOffset: spacing.xs,
      animated: !isMotionReduced,
    });
  });

  const addBendOfType = useLatestCallback((type) => {
    setPinnedType(null);
    dispatch(addBend({targetId, type}));
    dispatch(setCurrentBend({targetId, type}));
    // The bend moves up, to follow the target's other bends.
    listRef.current.scrollToIndex({
      index: query === '' ? bends.length : 0,
      animated: false,
    });
  });

  const removeBendAt = useLatestCallback((bendIndex) => {
    setOpenKey(null);
    dispatch(removeBend({targetId, bendIndex}));
  });

  const renderItem = ({item}) =>
    item.heading ? (
      <Section title={item.heading} style={styles.heading} />
    ) : (
      <BendRow
        itemKey={item.key}
        targetId={targetId}
        definition={item.definition}
        bendIndex={item.bendIndex}
        isOpen={item.key === openKey}
        addDisabledReason={getAddDisabledReason(
          targetId,
          bends.length,
          item.definition,
        )}
        onToggle={togglePanel}
        onAdd={addBendOfType}
        onRemove={removeBendAt}
      />
    );

  return (
    <BottomSheetFlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onScrollToIndexFailed={({index, averageItemLength}) =>
        listRef.current.scrollToOffset({offset: index * averageItemLength})
      }
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <Text color="secondary" style={styles.empty}>
          No bend matches “{query.trim()}”. Try a shape, such as “ring” or
          “wave”.
        </Text>
      }
    />
  );
}
