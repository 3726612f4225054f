import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/**
 * Moves the app to the background or back, as the system would.
 * @param {'active' | 'inactive' | 'background'} state
 */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(state)),
  );
}
