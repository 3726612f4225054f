import {useRef} from 'react';
import {useDispatch} from 'react-redux';

import {showNotice} from '../store/notice-slice';

/** A touch that travels farther than this many points was a scroll. */
const TAP_TOLERANCE = 10;

const getTouchY = ({nativeEvent}) => nativeEvent.changedTouches[0].pageY;

/**
 * A control is disabled only by giving the reason, which a tap on it then shows. On Android a
 * disabled view receives touches only through its children.
 * @param {string | false | null | undefined} disabledReason
 * @returns {object} Props for a pressable component.
 */
export function useDisabledProps(disabledReason) {
  const dispatch = useDispatch();
  const startYRef = useRef(NaN);
  if (!disabledReason) {
    return {};
  }
  return {
    disabled: true,
    accessibilityHint: disabledReason,
    onTouchStart(event) {
      startYRef.current = getTouchY(event);
    },
    onTouchEnd(event) {
      if (Math.abs(getTouchY(event) - startYRef.current) < TAP_TOLERANCE) {
        dispatch(showNotice(disabledReason));
      }
    },
  };
}
