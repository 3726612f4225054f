import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {createContext, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import {spacing} from '../../../theme';
import OverflowIndicator from './OverflowIndicator';

/** Holds `scrollToOffset(y)`, which scrolls the enclosing `SheetScrollView`. */
export const SheetScrollContext = createContext(null);

const BOTTOM_PADDING = spacing.lg;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: BOTTOM_PADDING,
    paddingHorizontal: spacing.screen,
  },
});

/** The scrolling body of a sheet. It shows when more content lies below. */
export default function SheetScrollView({children}) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const metricsRef = useRef({contentHeight: 0, height: Infinity, offset: 0});
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateMetrics(changes) {
    const {contentHeight, height, offset} = Object.assign(
      metricsRef.current,
      changes,
    );
    setHasOverflow(
      contentHeight - height - offset > BOTTOM_PADDING + spacing.sm,
    );
  }

  const scrollToOffset = useLatestCallback((y) =>
    scrollViewRef.current.scrollTo({y, animated: !isMotionReduced}),
  );
  const handleScroll = useLatestCallback(({nativeEvent}) =>
    updateMetrics({offset: nativeEvent.contentOffset.y}),
  );

  return (
    <>
      <BottomSheetScrollView
        ref={scrollViewRef}
        onContentSizeChange={(_, contentHeight) =>
          updateMetrics({contentHeight})
        }
        onLayout={({nativeEvent}) =>
          updateMetrics({height: nativeEvent.layout.height})
        }
        onScroll={handleScroll}
        contentContainerStyle={styles.content}>
        <SheetScrollContext value={scrollToOffset}>
          {children}
        </SheetScrollContext>
      </BottomSheetScrollView>
      {hasOverflow && <OverflowIndicator />}
    </>
  );
}
