import {useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import {createTouchTracker} from './touch-tracker';

/**
 * A view that takes every touch that starts in it, and reports to `listeners`, a `TouchListeners`.
 * `testID` names the gesture. A control that overlaps the view needs a background color: on
 * Android, gesture-handler's hit test passes through a view that has none.
 */
export default function TouchArea({listeners, testID, ...props}) {
  const getListeners = useLatestCallback(() => listeners);
  const config = useMemo(
    () => ({
      ...createTouchTracker(getListeners),
      minDistance: 0,
      // A button inside the view must still receive its tap.
      cancelsJSResponder: false,
      cancelsTouchesInView: false,
      disableReanimated: true,
      testID,
    }),
    [getListeners, testID],
  );
  return (
    <GestureDetector gesture={usePanGesture(config)}>
      <View collapsable={false} testID={testID} {...props} />
    </GestureDetector>
  );
}
