import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';

import {useKeyboardHeight} from '../../lib/hooks/use-keyboard-height';

const KEYBOARD_METRICS = {height: 300};

it('follows a keyboard that opens', async () => {
  const {result} = await renderHook(useKeyboardHeight);

  await act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: KEYBOARD_METRICS,
    }),
  );

  expect(result.current).toBe(300);
});

it('starts with the height of a keyboard that is already open', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_METRICS);

  const {result} = await renderHook(useKeyboardHeight);

  expect(result.current).toBe(300);
});
