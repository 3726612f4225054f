import Clipboard from '@react-native-clipboard/clipboard';

/** @type {import('../service-types').Clipboard} */
export const clipboard = {
  readText: () => Clipboard.getString(),
  writeText: (text) => Clipboard.setString(text),
};
