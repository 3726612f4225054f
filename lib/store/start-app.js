import {clearOldOutput, discardPath} from '../storage/output-files';
import {getIncomingDirectory} from '../storage/paths';
import {startEditing} from './autosave';
import {loadLibrary, setLibraryStatus} from './library';
import {loadSettings} from './settings';

/**
 * Loads the settings, reopens the project that was being edited when the app last ran, and starts
 * to load the library. Never rejects; resolves with `{hasRestoredProject}`.
 */
export const startApp =
  () =>
  async (dispatch, _, {fileSystem, projectStore}) => {
    try {
      await dispatch(loadSettings());
    } catch {
      // With default settings in the store, the next saved palette would replace the stored ones.
      dispatch(setLibraryStatus('failed'));
      return {hasRestoredProject: false};
    }
    const [project] = await Promise.all([
      projectStore.loadOpenProject(),
      // Files are received only after this thunk resolves, so these are from an interrupted import.
      discardPath(fileSystem, getIncomingDirectory(fileSystem)),
    ]);
    if (project) {
      dispatch(startEditing(project));
    }
    dispatch(loadLibrary());
    clearOldOutput(fileSystem);
    return {hasRestoredProject: project !== null};
  };
