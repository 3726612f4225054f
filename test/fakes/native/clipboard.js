/** Mocks @react-native-clipboard/clipboard. */
import {device} from './device';

export default {
  getString: jest.fn(async () => device.clipboardText),
  setString(text) {
    device.clipboardText = text;
  },
};
