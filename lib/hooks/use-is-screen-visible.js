import {useIsFocused} from '@react-navigation/native';

import {useIsAppActive} from './use-is-app-active';

/** @returns {boolean} Whether the enclosing screen is the top one of an active app. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
