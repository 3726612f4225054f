import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {Section, Text} from '../../../../components';
import {useLayoutSize} from '../../../../hooks';
import {spacing} from '../../../../theme';
import {USED_SECTION} from './bend-list';
import {describeBendCount} from './bend-text';
import BendListHeader from './BendListHeader';
import BendPanel from './BendPanel';
import BendRow from './BendRow';
import {useBendList} from './use-bend-list';
import {useItemLayouts} from './use-item-layouts';

/** Fills the sheet at its full height on a phone. */
const INITIAL_ITEM_COUNT = 12;

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 15};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm},
  heading: {paddingTop: spacing.sm, paddingHorizontal: spacing.md},
  empty: {padding: spacing.screen, textAlign: 'center'},
});

/** The bends that match `query`, which is `null` while the search field is closed. */
export default function BendList({targetId, query, onQueryChange, onOpenBend}) {
  const {
    items,
    usedTypes,
    openItem,
    isPreviewing,
    toggleItem,
    addOpenBend,
    removeOpenBend,
  } = useBendList(targetId, query ?? '');
  const listRef = useRef(null);
  const [listSize, handleLayout] = useLayoutSize();
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const [visibleItems, setVisibleItems] = useState([]);
  const {headingHeight, rowHeight, layouts} = useItemLayouts(
    items,
    openItem,
    panelSize?.height ?? 0,
  );

  const scrollToItem = useLatestCallback((key) => {
    const index = items.findIndex((item) => item.key === key);
    listRef.current.scrollToIndex({
      index,
      viewOffset: spacing.xs,
      animated: false,
    });
  });

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [query, targetId]);

  // Add and Undo move the open item to another section.
  useEffect(() => {
    if (openItem?.key) {
      scrollToItem(openItem.key);
    }
  }, [openItem?.key, openItem?.section, scrollToItem]);

  const handleToggle = useLatestCallback((item) => {
    Keyboard.dismiss();
    toggleItem(item);
    if (item !== openItem) {
      onOpenBend();
    }
  });

  const handleViewableItems = useLatestCallback(({viewableItems}) =>
    setVisibleItems(viewableItems.map(({item}) => item)),
  );

  function renderItem({item}) {
    if (!item.definition) {
      return (
        <Section
          title={
            item.section === USED_SECTION
              ? `${USED_SECTION} · ${describeBendCount(targetId, usedTypes)}`
              : item.section
          }
          style={[styles.heading, {height: headingHeight}]}
        />
      );
    }
    const isOpen = item === openItem;
    const bendProps = {item, targetId, usedTypes, onAdd: addOpenBend};
    return (
      <BendRow
        {...bendProps}
        height={rowHeight}
        isVisible={visibleItems.some(({key}) => key === item.key)}
        isPreviewing={isOpen && isPreviewing}
        onToggle={handleToggle}
        onRemove={removeOpenBend}>
        {isOpen && <BendPanel {...bendProps} onLayout={handlePanelLayout} />}
      </BendRow>
    );
  }

  return (
    <>
      <BendListHeader
        targetId={targetId}
        sections={items
          .filter((item) => !item.definition)
          .map(({section}) => section)}
        currentSection={(visibleItems[0] ?? items[0])?.section}
        query={query}
        onSectionChange={scrollToItem}
        onQueryChange={onQueryChange}
      />
      <BottomSheetFlatList
        ref={listRef}
        testID="bend-list"
        data={items}
        renderItem={renderItem}
        getItemLayout={(_, index) => layouts[index]}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={5}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        onLayout={handleLayout}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          // The last row can scroll to the top.
          listSize && {
            paddingBottom: Math.max(
              0,
              listSize.height - rowHeight - spacing.xs,
            ),
          },
        ]}
        ListEmptyComponent={
          <Text color="secondary" style={styles.empty}>
            No bend matches “{query?.trim()}”. Try a shape, such as “ring” or
            “wave”.
          </Text>
        }
      />
    </>
  );
}
