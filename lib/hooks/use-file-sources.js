import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';

import {describeImportError} from '../importer';
import {useServices} from './use-services';

/** Creates the listeners that open the Import screen with the stack action `actionName`. */
function createFileListeners(navigation, actionName = 'push') {
  function openImportScreen(params) {
    Keyboard.dismiss();
    navigation.dispatch(StackActions[actionName]('Import', params));
  }
  return {
    onFile: (file) => openImportScreen({file}),
    onError: (error) => openImportScreen({failure: describeImportError(error)}),
  };
}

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
