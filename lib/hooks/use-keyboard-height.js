import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  default: ['keyboardDidShow', 'keyboardDidHide'],
});

/** @returns {number} The height in points. The window is edge to edge, so the keyboard does not resize it. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  // Android emits no event when the focus moves while the keyboard is open.
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, ({endCoordinates}) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener(HIDE_EVENT, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android reports the height above its navigation bar.
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}
