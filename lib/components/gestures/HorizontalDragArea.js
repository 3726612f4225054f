import {useMemo, useRef} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import {createFrameThrottle} from './frame-throttle';

/** A touch that first moves vertically is left to the enclosing scroll view. */
const PAN_THRESHOLDS = {activeOffsetX: [-4, 4], failOffsetY: [-10, 10]};

/** The default duration of 500 ms would make a long press do nothing. */
const TAP_THRESHOLDS = {maxDistance: 10, maxDuration: 60000};

/**
 * A view that takes taps and horizontal drags. `onPressIn(x)` precedes both. `onDragStart(startX)`
 * returns the function that receives each later x, or `null`.
 */
export default function HorizontalDragArea({
  onPressIn,
  onDragStart,
  onDragEnd,
  onTap,
  testID,
  ...props
}) {
  const dragRef = useRef({startX: 0, handleMove: null});
  const handleDragStart = useLatestCallback(onDragStart);
  const handlePressIn = useLatestCallback((x) => onPressIn?.(x));
  const handleTap = useLatestCallback((x) => onTap?.(x));
  const handleDragEnd = useLatestCallback(() => onDragEnd?.());

  const panConfig = useMemo(() => {
    const {scheduleUpdate, flushUpdate} = createFrameThrottle();
    return {
      ...PAN_THRESHOLDS,
      disableReanimated: true,
      testID,
      onBegin({x}) {
        dragRef.current.startX = x;
        handlePressIn(x);
      },
      onActivate({x}) {
        dragRef.current.handleMove = handleDragStart(dragRef.current.startX);
        dragRef.current.handleMove?.(x);
      },
      onUpdate: ({x}) => scheduleUpdate(() => dragRef.current.handleMove?.(x)),
      onDeactivate() {
        flushUpdate();
        handleDragEnd();
      },
    };
  }, [handleDragEnd, handleDragStart, handlePressIn, testID]);
  const tapConfig = useMemo(
    () => ({
      ...TAP_THRESHOLDS,
      disableReanimated: true,
      testID: `${testID}-tap`,
      onActivate: ({x}) => handleTap(x),
    }),
    [handleTap, testID],
  );
  const gesture = useCompetingGestures(
    usePanGesture(panConfig),
    useTapGesture(tapConfig),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} testID={testID} {...props} />
    </GestureDetector>
  );
}
