import {act} from '@testing-library/react-native';

import {writeIncomingFile} from './import';
import {pressControl} from './touch';

/**
 * Presses the buttons `labels`, and answers the picker with the file `name` that holds `content`.
 * @returns {Promise<import('../../lib/service-types').IncomingFile>}
 */
export async function pickFile(
  {fileSystem, fileImportSource},
  content,
  {name, labels = ['Import', 'Choose a file']} = {},
) {
  const file = await writeIncomingFile(fileSystem, content, name);
  fileImportSource.pickFile.mockResolvedValueOnce(file);
  for (const label of labels) {
    await pressControl(label);
  }
  return file;
}

/** Opens a file that holds `content` with the running app, as another app would. */
export async function receiveFile({fileSystem, fileImportSource}, content) {
  const [{onFile}] = fileImportSource.subscribeToFiles.mock.lastCall;
  const file = await writeIncomingFile(fileSystem, content);
  await act(() => onFile(file));
}
