import BottomSheet from '@gorhom/bottom-sheet';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  SlideOutDown,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import {TRANSITION_TIMING, useKeyboardHeight} from '../../../hooks';
import {colors, radii, TRANSITION_MS} from '../../../theme';
import SheetHandle from './SheetHandle';

const CLOSED_INDEX = -1;
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

const EXIT_ANIMATION = SlideOutDown.duration(TRANSITION_MS);

/** The sheet takes only vertical drags, so that its horizontal lists can scroll. */
const DRAG_THRESHOLDS = [-10, 10];

const styles = StyleSheet.create({
  sheet: {flex: 1, pointerEvents: 'box-none'},
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {flex: 1},
});

// The library's own background announces itself as a slider.
function SheetBackground({style}) {
  return <View style={[style, styles.background]} />;
}

/**
 * A bottom sheet that slides in when it mounts and out when it unmounts.
 * @param {object} props
 * @param {import('./sheet-layout').SheetLayout} props.layout
 * @param {React.ComponentType<{onSearchingChange: Function, onCollapse: Function}>} props.content
 *   While it reports a search, the sheet expands for the keyboard. It stays still behind a dialog.
 * @param {boolean} props.isExpandable The handle can pull the sheet up to `layout.maxHeight`.
 * @param {() => void} props.onDismiss The user swiped the sheet down; the caller unmounts it.
 */
export default function Sheet({
  layout,
  content: Content,
  isExpandable,
  onDismiss,
}) {
  const {bottom, height, maxHeight} = layout;
  const keyboardHeight = useKeyboardHeight();
  const [isSearching, setIsSearching] = useState(false);
  const [isPulledUp, setIsPulledUp] = useState(false);
  const keyboardInset = isSearching ? Math.max(0, keyboardHeight - bottom) : 0;
  const isExpanded = isExpandable && (isPulledUp || keyboardInset > 0);
  const snapPoints = useMemo(
    () => (isExpandable ? [height, maxHeight] : [height]),
    [height, isExpandable, maxHeight],
  );
  const dismissSheet = useLatestCallback(onDismiss);
  const collapseSheet = useCallback(() => setIsPulledUp(false), []);

  const handleAnimate = useLatestCallback((_, toIndex) => {
    if (toIndex === CLOSED_INDEX) {
      dismissSheet();
    }
  });

  // A drag that ends exactly on a snap point starts no animation and calls no callback.
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      if (!Number.isInteger(index) || index === (previousIndex ?? index)) {
        return;
      }
      if (index === CLOSED_INDEX) {
        scheduleOnRN(dismissSheet);
      } else {
        scheduleOnRN(setIsPulledUp, index === EXPANDED_INDEX);
      }
    },
  );

  // The library sizes the content for the highest snap point, part of which is then off screen.
  const overflowHeight = isExpandable ? maxHeight - height : 0;
  const contentStyle = useAnimatedStyle(() => ({
    paddingBottom: interpolate(
      animatedIndex.get(),
      [COLLAPSED_INDEX, EXPANDED_INDEX],
      [Math.max(overflowHeight, keyboardInset), keyboardInset],
      'clamp',
    ),
  }));

  const renderHandle = useCallback(
    () => (
      <SheetHandle
        isExpandable={isExpandable}
        isExpanded={isExpanded}
        onExpandedChange={setIsPulledUp}
      />
    ),
    [isExpandable, isExpanded],
  );

  return (
    <Animated.View exiting={EXIT_ANIMATION} style={styles.sheet}>
      <BottomSheet
        index={isExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX}
        animatedIndex={animatedIndex}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // The library pads the content for an over-drag even when that is disabled.
        overDragResistanceFactor={0}
        enablePanDownToClose
        // Otherwise scrolling the list would first expand the sheet over the image.
        enableContentPanningGesture={!isExpandable}
        animationConfigs={TRANSITION_TIMING}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
        activeOffsetY={DRAG_THRESHOLDS}
        onAnimate={handleAnimate}>
        <Animated.View style={[styles.content, contentStyle]}>
          <Content
            onSearchingChange={setIsSearching}
            onCollapse={collapseSheet}
          />
        </Animated.View>
      </BottomSheet>
    </Animated.View>
  );
}
