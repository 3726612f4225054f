import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {ERROR_CODES} from '../../errors';
import {useServices} from '../../hooks';
import {showNotice} from '../../store/notice-slice';

/**
 * The commands that send `file` out of the app. Each reports its failure in a notice, except for a
 * denied photo permission, which sets `saveState` to `denied`.
 * @param {import('../../service-types').OutputFile} file
 * @returns {{
 *   saveState: 'idle' | 'saving' | 'saved' | 'denied',
 *   saveFile: () => Promise<void>,
 *   resetSaveState: () => void,
 *   shareFile: () => Promise<void>,
 *   setWallpaper: () => Promise<void>,
 *   openSettings: () => Promise<void>,
 * }}
 */
export function useDestinations(file) {
  const dispatch = useDispatch();
  const {photoLibrary, shareSheet, wallpaperManager} = useServices();
  const [saveState, setSaveState] = useState('idle');

  const createFailureHandler = (subject) => () => {
    dispatch(showNotice(`${subject} didn’t open. Try again.`));
  };

  async function saveFile() {
    setSaveState('saving');
    try {
      await photoLibrary.saveFile(file);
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

  return {
    saveState,
    saveFile,
    resetSaveState: () => setSaveState('idle'),
    shareFile: () =>
      shareSheet.shareFile(file).catch(createFailureHandler('The share sheet')),
    setWallpaper: () =>
      wallpaperManager
        .openChooser(file.path)
        .catch(createFailureHandler('The wallpaper chooser')),
    openSettings: () =>
      photoLibrary
        .openPermissionSettings()
        .catch(createFailureHandler('Settings')),
  };
}
