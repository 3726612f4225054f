import {format} from 'date-fns/format';

import {packLibrary, packProject} from '../exporter/loci-file';
import {writeOutputFile} from '../storage/output-files';
import {flushAutosave} from './autosave';
import {
  refreshThumbnail,
  selectExportableCorruptFiles,
  selectLibraryEntry,
  selectStoredProjects,
  waitForLibrary,
} from './library';
import {dismissNotice, showFailureNotice, showNotice} from './notice-slice';
import {selectSavedPalettes} from './palettes';

/** Under a more specific type, some Android apps append that type's extension to `.flame`. */
const FLAME_MIME_TYPE = 'application/octet-stream';

/** Opens the share sheet with the `OutputFile` that the thunk `writeFile` resolves with. */
const shareWrittenFile =
  (writeFile) =>
  async (dispatch, _, {shareSheet}) => {
    dispatch(showNotice('Preparing the file…'));
    try {
      const file = await dispatch(writeFile);
      dispatch(dismissNotice());
      await shareSheet.shareFile(file);
    } catch (error) {
      dispatch(showFailureNotice('The file couldn’t be shared.', error));
    }
  };

/** Shares a stored project, or the open one with its edits, as a `.loci` file. */
export const shareProjectFile = (project) =>
  shareWrittenFile(async (dispatch, getState, services) => {
    if (!(await dispatch(flushAutosave()))) {
      return packProject(services, {project, thumbnail: null});
    }
    await dispatch(waitForLibrary());
    const thumbnail = await dispatch(refreshThumbnail(project.id));
    const entry = selectLibraryEntry(getState(), project.id);
    return packProject(services, {...entry, thumbnail});
  });

/** Shares the file that `writeContent(fileSystem, path)` creates. */
const shareNewFile = ({mimeType, ...file}, writeContent) =>
  shareWrittenFile(async (_dispatch, _getState, {fileSystem}) => ({
    path: await writeOutputFile(fileSystem, file, (path) =>
      writeContent(fileSystem, path),
    ),
    mimeType,
  }));

/** Shares `text` as the file `name.flame`. */
export const shareFlameFile = ({name, text}) =>
  shareNewFile(
    {name, extension: 'flame', mimeType: FLAME_MIME_TYPE},
    (fileSystem, path) => fileSystem.writeText(path, text),
  );

/** Shares an unchanged copy of a `CorruptFile`, so that it can be repaired elsewhere. */
export const shareCorruptFile = (corruptFile) =>
  shareNewFile(
    {name: corruptFile.id, extension: 'json', mimeType: 'application/json'},
    (fileSystem, path) => fileSystem.copyFile(corruptFile.path, path),
  );

/** Shares every project, saved palette and readable corrupt file as one archive. */
export const shareLibrary = () =>
  shareWrittenFile(async (dispatch, getState, services) => {
    await dispatch(waitForLibrary());
    return packLibrary(services, {
      name: `Filigree pieces ${format(Date.now(), 'yyyy-MM-dd')}`,
      // Oldest first: a restore saves in this order, and `listProjects` reads the newest file first.
      projects: [...selectStoredProjects(getState())].reverse(),
      palettes: selectSavedPalettes(getState()),
      corruptFiles: selectExportableCorruptFiles(getState()),
    });
  });
