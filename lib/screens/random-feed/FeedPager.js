import pLimit from 'p-limit';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

import {HorizontalDragArea} from '../../components';
import {useServices} from '../../hooks';
import {createSeed} from '../../math/random';
import FeedPage from './FeedPage';

/** In points. A shorter drag returns to the current page. */
const MIN_SWIPE_DISTANCE = 40;

/** The fraction of a drag that the page follows when it has no settled neighbor to reveal. */
const OVERSCROLL_FACTOR = 0.15;

const SLIDE_TIMING = {duration: 280, easing: Easing.out(Easing.cubic)};

/** Fills a parent of `size` with the pages of `feed`. A swipe or a tap requests a step. */
export default function FeedPager({feed, size}) {
  const {index, pageIndices, hasSettledPage, requestStep, registerPage} = feed;
  const {workerPool} = useServices();
  const [firstSeed] = useState(createSeed);
  const [limitConcurrency] = useState(() => pLimit(workerPool.workerCount));
  const dragDistanceRef = useRef(0);
  const scrollPosition = useSharedValue(index);

  useEffect(() => {
    scrollPosition.set(withTiming(index, SLIDE_TIMING));
  }, [index, scrollPosition]);

  function startDrag(startX) {
    requestStep(0);
    return (x) => {
      const distance = startX - x;
      const factor = hasSettledPage(Math.sign(distance))
        ? 1
        : OVERSCROLL_FACTOR;
      dragDistanceRef.current = distance;
      scrollPosition.set(index + (factor * distance) / size.width);
    };
  }

  function endDrag() {
    scrollPosition.set(withTiming(index, SLIDE_TIMING));
    if (Math.abs(dragDistanceRef.current) >= MIN_SWIPE_DISTANCE) {
      requestStep(Math.sign(dragDistanceRef.current));
    }
  }

  return (
    <HorizontalDragArea
      testID="feed-pager"
      onDragStart={startDrag}
      onDragEnd={endDrag}
      onTap={() => feed.currentPage && requestStep(1)}
      style={StyleSheet.absoluteFill}>
      {pageIndices.map((pageIndex) => (
        <FeedPage
          key={pageIndex}
          pageIndex={pageIndex}
          distance={Math.abs(pageIndex - index)}
          seed={firstSeed + pageIndex}
          size={size}
          scrollPosition={scrollPosition}
          canRefine={hasSettledPage(1) && hasSettledPage(2)}
          limitConcurrency={limitConcurrency}
          registerPage={registerPage}
        />
      ))}
    </HorizontalDragArea>
  );
}
