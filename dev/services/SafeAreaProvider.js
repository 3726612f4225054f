import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NOTCH_INSETS = {top: 48, right: 0, bottom: 28, left: 0};
const STATUS_BAR_INSETS = {top: 24, right: 0, bottom: 0, left: 0};

/** Gives a tall window the insets of a phone with a notch, and any other those of a status bar. */
export default function SafeAreaProvider({children}) {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext
        value={height > 2 * width ? NOTCH_INSETS : STATUS_BAR_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
