import {clearOldOutput, discardPath} from '../storage/output-files';
import {getIncomingDirectory} from '../storage/paths';
import {startEditing} from './autosave';
import {loadLibrary, setLibraryStatus} from './library';
import {loadPalettes} from './palettes';
import {loadSettings} from './settings';

/**
 * Loads the settings and the saved palettes, reopens the project that was being edited when the app
 * last ran, and starts to load the library. Never rejects; resolves with `{hasRestoredProject}`.
 */
export const startApp =
  () =>
  async (dispatch, _, {fileSystem, projectStore}) => {
    try {
      await Promise.all([dispatch(loadSettings()), dispatch(loadPalettes())]);
    } catch {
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
