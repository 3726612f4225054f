import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppActive = () =>
  !['background', 'inactive'].includes(AppState.currentState);

/** @returns {boolean} Whether the app is in the foreground and has the focus. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
