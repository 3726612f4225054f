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

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 100};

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
  const visibleIndexesRef = useRef([]);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const recordVisibleIndexes = useLatestCallback(({viewableItems}) => {
    visibleIndexesRef.current = viewableItems.map(({index}) => index);
    setIsLaidOut(true);
  });

  useEffect(() => {
    const distance = Math.min(
      ...visibleIndexesRef.current.map((index) =>
        Math.abs(index - selectedIndex),
      ),
    );
    if (isLaidOut && selectedIndex !== -1 && distance > 0) {
      listRef.current.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        // A longer animation would mount every tile on its way.
        animated: distance === 1 && !isMotionReduced,
      });
    }
  }, [isLaidOut, isMotionReduced, selectedIndex]);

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
        />
      )}
      getItemLayout={getItemLayout}
      initialNumToRender={INITIAL_TILE_COUNT}
      windowSize={2}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={recordVisibleIndexes}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}
