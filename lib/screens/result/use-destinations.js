import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {ERROR_CODES} from '../../errors';
import {useServices} from '../../hooks';
import {deleteOutputFile} from '../../storage/output-files';
import {showNotice} from '../../store/notice-slice';

/**
 * The commands that send `file` out of the app. Each reports its failure in a notice, except for a
 * denied photo permission, which sets `saveState` to `denied`. Unmounting deletes the file, unless it
 * was offered to another app, which can read it later.
 * @param {import('../../service-types').OutputFile | false} file False until it is complete.
 * @returns {{
 *   isDelivered: boolean,
 *   saveState: 'idle' | 'saving' | 'saved' | 'denied',
 *   saveFile: () => Promise<void>,
 *   resetSaveState: () => void,
 *   shareFile: () => Promise<void>,
 *   setWallpaper: () => Promise<void>,
 *   openSettings: () => Promise<void>,
 * }} `isDelivered` is true once the file has reached any destination.
 */
export function useDestinations(file) {
  const dispatch = useDispatch();
  const {fileSystem, photoLibrary, shareSheet, wallpaperManager} =
    useServices();
  const [saveState, setSaveState] = useState('idle');
  const [isDelivered, setIsDelivered] = useState(false);
  const isOfferedRef = useRef(false);
  const lastSaveRef = useRef(null);
  const {path} = file;

  useEffect(
    () => () => {
      if (path && !isOfferedRef.current) {
        Promise.allSettled([lastSaveRef.current]).then(() =>
          deleteOutputFile(fileSystem, path),
        );
      }
    },
    [fileSystem, path],
  );

  const createFailureHandler = (subject) => () => {
    dispatch(showNotice(`${subject} didn’t open. Try again.`));
  };

  async function saveFile() {
    setSaveState('saving');
    try {
      lastSaveRef.current = photoLibrary.saveFile(file);
      await lastSaveRef.current;
      setIsDelivered(true);
      setSaveState('saved');
      dispatch(showNotice('Saved to Photos'));
    } catch (error) {
      if (error.code === ERROR_CODES.PERMISSION_DENIED) {
        setSaveState('denied');
      } else {
        setSaveState('idle');
        dispatch(
          showNotice(
            'The file couldn’t be saved to Photos. Check your free space and try again.',
          ),
        );
      }
    }
  }

  async function shareFile() {
    isOfferedRef.current = true;
    if (await shareSheet.shareFile(file)) {
      setIsDelivered(true);
    }
  }

  async function setWallpaper() {
    isOfferedRef.current = true;
    await wallpaperManager.openChooser(path);
    setIsDelivered(true);
  }

  return {
    isDelivered,
    saveState,
    saveFile,
    resetSaveState: () => setSaveState('idle'),
    shareFile: () => shareFile().catch(createFailureHandler('The share sheet')),
    setWallpaper: () =>
      setWallpaper().catch(createFailureHandler('The wallpaper chooser')),
    openSettings: () =>
      photoLibrary
        .openPermissionSettings()
        .catch(createFailureHandler('Settings')),
  };
}
