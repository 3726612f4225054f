import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MAX_MODAL_WIDTH = 420;

/**
 * On iOS, Paper splits a modal's style between two nested views, so that neither `maxWidth` nor
 * `flexShrink` limits both.
 * @param {{horizontal: number, vertical: number}} margins The sum of both sides on each axis.
 * @returns {{width: number, maxHeight: number}} The style that keeps a modal in the safe area.
 */
export function useModalSize({horizontal, vertical}) {
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return {
    width: Math.min(width - horizontal, MAX_MODAL_WIDTH),
    maxHeight: height - top - bottom - vertical,
  };
}
