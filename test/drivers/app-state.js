import {act, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {readSavedProject} from './library';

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

/** Has the app save at once, by leaving the foreground, and expects the file to match `expected`. */
export async function expectSavedProject(services, expected) {
  await setAppState('background');
  await setAppState('active');
  await waitFor(async () =>
    expect(await readSavedProject(services)).toMatchObject(expected),
  );
}
