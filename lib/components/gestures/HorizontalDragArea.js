import {useMemo, useRef} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

/** A touch that first moves vertically is left to the enclosing scroll view. */
const PAN_THRESHOLDS = {activeOffsetX: [-4, 4], failOffsetY: [-10, 10]};

/**
 * A view that takes taps and horizontal drags. `onDragStart(startX)` returns the function that receives
 * each later x, or `null`.
 */
export default function HorizontalDragArea({
  onDragStart,
  onDragEnd,
  onTap,
  testID,
  ...props
}) {
  const dragRef = useRef({startX: 0, handleMove: null});
  const handleDragStart = useLatestCallback(onDragStart);
  const handleTap = useLatestCallback(onTap);
  const handleDragEnd = useLatestCallback(() => onDragEnd?.());

  const panConfig = useMemo(
    () => ({
      ...PAN_THRESHOLDS,
      disableReanimated: true,
      testID,
      onBegin({x}) {
        dragRef.current.startX = x;
      },
      onActivate({x}) {
        dragRef.current.handleMove = handleDragStart(dragRef.current.startX);
        dragRef.current.handleMove?.(x);
      },
      onUpdate: ({x}) => dragRef.current.handleMove?.(x),
      onDeactivate: handleDragEnd,
    }),
    [handleDragEnd, handleDragStart, testID],
  );
  const tapConfig = useMemo(
    () => ({
      maxDistance: 10,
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
