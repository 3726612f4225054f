import {useMemo, useRef} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import {useStableCallback} from '../hooks/use-stable-callback';
import {useUndoStep} from '../hooks/use-undo-step';

/** A touch that first moves vertically is left to the enclosing scroll view. */
const PAN_THRESHOLDS = {activeOffsetX: [-4, 4], failOffsetY: [-10, 10]};

/**
 * A view that takes taps and horizontal drags. `onGrab(startX)` returns the function that receives
 * each later x, or `null`. A drag is one undo step. `onRelease` follows a drag or a tap.
 */
export default function HorizontalDragArea({
  onGrab,
  onTap,
  onRelease,
  testID,
  ...props
}) {
  const {beginUndoStep, endUndoStep} = useUndoStep();
  const dragRef = useRef({startX: 0, handleMove: null});
  const handleGrab = useStableCallback(onGrab);
  const handleTap = useStableCallback(onTap);
  const handleRelease = useStableCallback(onRelease);

  const panConfig = useMemo(
    () => ({
      ...PAN_THRESHOLDS,
      disableReanimated: true,
      testID,
      onBegin({x}) {
        dragRef.current.startX = x;
      },
      onActivate({x}) {
        beginUndoStep();
        dragRef.current.handleMove = handleGrab(dragRef.current.startX);
        dragRef.current.handleMove?.(x);
      },
      onUpdate: ({x}) => dragRef.current.handleMove?.(x),
      onDeactivate() {
        endUndoStep();
        handleRelease();
      },
    }),
    [beginUndoStep, endUndoStep, handleGrab, handleRelease, testID],
  );
  const tapConfig = useMemo(
    () => ({
      maxDistance: 10,
      disableReanimated: true,
      testID: `${testID}-tap`,
      onActivate({x}) {
        handleTap(x);
        handleRelease();
      },
    }),
    [handleRelease, handleTap, testID],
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
