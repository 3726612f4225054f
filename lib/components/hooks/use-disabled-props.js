import {useDispatch} from 'react-redux';

import {showNotice} from '../../store/notice-slice';

/**
 * A control is disabled only by giving the reason, which a tap on it then shows.
 * @param {string | false | null | undefined} disabledReason
 * @returns {object} Props for a pressable component.
 */
export function useDisabledProps(disabledReason) {
  const dispatch = useDispatch();
  if (!disabledReason) {
    return {};
  }
  return {
    disabled: true,
    accessibilityHint: disabledReason,
    onTouchEnd: () => dispatch(showNotice(disabledReason)),
  };
}
