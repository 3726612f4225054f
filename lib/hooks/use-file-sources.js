import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';

import {describeImportError} from '../importer';
import {useServices} from './use-services';

function openImportScreen(navigation, params, actionName = 'push') {
  Keyboard.dismiss();
  navigation.dispatch(StackActions[actionName]('Import', params));
}

/** Creates the listeners that open the Import screen with the stack action `actionName`. */
const createFileListeners = (navigation, actionName) => ({
  onFile: (file) => openImportScreen(navigation, {file}, actionName),
  onError: (error) =>
    openImportScreen(
      navigation,
      {failure: describeImportError(error)},
      actionName,
    ),
});

/**
 * Imports the files that other apps open with this one.
 * @param {object | null} navigationRef `null` until the navigator is ready.
 */
export function useIncomingFiles(navigationRef) {
  const {fileImportSource} = useServices();
  useEffect(() => {
    if (!navigationRef) {
      return undefined;
    }
    return fileImportSource.subscribeToFiles(
      createFileListeners(navigationRef),
    );
  }, [fileImportSource, navigationRef]);
}

/**
 * @param {'push' | 'replace'} [actionName] How the Import screen joins the stack.
 * @returns {() => Promise<void>} Opens the system's file picker and imports the chosen file.
 */
export function useFilePicker(actionName) {
  const {fileImportSource} = useServices();
  const navigation = useNavigation();
  // The native picker rejects a second call while it is open.
  const isPickingRef = useRef(false);

  return async function pickFile() {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const {onFile, onError} = createFileListeners(navigation, actionName);
    try {
      const file = await fileImportSource.pickFile();
      if (file) {
        onFile(file);
      }
    } catch (error) {
      onError(error);
    }
    isPickingRef.current = false;
  };
}

/**
 * @param {'push' | 'replace'} [actionName] How the Import screen joins the stack.
 * @returns {() => Promise<void>} Reads the clipboard and imports its text. A clipboard that cannot
 *   be read counts as empty, as it does on iOS when the user denies the paste.
 */
export function useClipboardImport(actionName) {
  const {clipboard} = useServices();
  const navigation = useNavigation();
  return async function pasteText() {
    const text = await clipboard.readText().catch(() => '');
    openImportScreen(navigation, {text}, actionName);
  };
}
