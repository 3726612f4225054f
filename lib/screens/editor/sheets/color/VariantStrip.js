import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {FlatList} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import {spacing} from '../../../../theme';
import VariantTile, {VARIANT_TILE_WIDTH} from './VariantTile';

/** Aligns the first image, not its selection ring, with the sheet's margin. */
const END_PADDING = spacing.lg;

/** Fills the width of a phone. */
const INITIAL_TILE_COUNT = 6;

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 1};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -spacing.screen},
  content: {paddingHorizontal: END_PADDING},
});

const getItemLayout = (_, index) => ({
  index,
  length: VARIANT_TILE_WIDTH,
  offset: END_PADDING + index * VARIANT_TILE_WIDTH,
});

/**
 * A horizontal list of `variants` of the open project, each `{key, label, fields}`. It scrolls the
 * one at `selectedIndex` into view; −1 selects none.
 */
export default function VariantStrip({label, variants, selectedIndex}) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [visibleRange, setVisibleRange] = useState(null);
  const isLaidOut = visibleRange !== null;
  const isNearViewport = (index) =>
    !isLaidOut ||
    (index >= visibleRange.min - 1 && index <= visibleRange.max + 1);

  const handleViewableItems = useLatestCallback(({viewableItems}) => {
    if (viewableItems.length > 0) {
      setVisibleRange({
        min: viewableItems[0].index,
        max: viewableItems.at(-1).index,
      });
    }
  });

  // The first and the last visible tile can be clipped.
  const revealTile = useLatestCallback((index) => {
    if (index <= visibleRange.min || index >= visibleRange.max) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: isNearViewport(index) && !isMotionReduced,
      });
    }
  });

  useEffect(() => {
    if (isLaidOut && selectedIndex !== -1) {
      revealTile(selectedIndex);
    }
  }, [isLaidOut, revealTile, selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      data={variants}
      renderItem={({item, index}) => (
        <VariantTile
          label={item.label}
          fields={item.fields}
          isSelected={index === selectedIndex}
          isVisible={isNearViewport(index)}
        />
      )}
      getItemLayout={getItemLayout}
      initialNumToRender={INITIAL_TILE_COUNT}
      windowSize={3}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItems}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}
