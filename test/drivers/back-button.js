import {act} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';

/** Replaces the iOS `BackHandler`, which ignores its listeners, with the real one of Android. */
export function installAndroidBackHandler() {
  const {default: androidBackHandler} = jest.requireActual(
    'react-native/Libraries/Utilities/BackHandler.android',
  );
  androidBackHandler.exitApp = jest.fn();
  Object.assign(BackHandler, androidBackHandler);
}

/** Presses Android's back button. */
export async function pressBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
