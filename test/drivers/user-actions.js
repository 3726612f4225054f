import {
  flushAutosave,
  startEditing,
  stopEditing,
} from '../../lib/store/autosave';
import {updateProject} from '../../lib/store/editor';
import {
  addProject,
  addProjects,
  deleteProject,
  duplicateProject,
  refreshThumbnail,
  renameProject,
} from '../../lib/store/library';
import {
  addPalettes,
  deletePalette,
  savePalette,
  updatePalette,
} from '../../lib/store/palettes';
import {updateSettings} from '../../lib/store/settings';
import {shareLibrary, shareProjectFile} from '../../lib/store/sharing';
import {buildPalette, buildProject} from '../builders/project';

const buildNamedPalette = (name, serialNumber) => ({
  ...buildPalette('#000000', `#${String(serialNumber).padStart(6, '0')}`),
  name,
});

/** Opens `project`, saves three edits in quick succession and leaves the Editor. */
const editProject =
  ({project, serialNumber}) =>
  async (dispatch) => {
    await dispatch(startEditing(project));
    for (const symmetry of [2, 3, 4]) {
      dispatch(updateProject({symmetry, gamma: 1 + serialNumber / 100}));
      await dispatch(flushAutosave());
    }
    await dispatch(stopEditing({shouldDiscardEdits: true}));
  };

/** Changes a setting, and repeats that after a failure notice, since the new value stays in use. */
const changeSetting =
  ({serialNumber}) =>
  async (dispatch) => {
    const thunk = updateSettings({lastRenderSize: `${serialNumber}x16`});
    return (await dispatch(thunk)) || dispatch(thunk);
  };

/**
 * Creates the thunk of each user action that writes files. `project` and `palette` are stored ones,
 * and `serialNumber` makes the written content differ from that of every other call.
 * @type {Record<string, (target: {project: object, palette: object, serialNumber: number}) => Function>}
 */
export const USER_ACTIONS = {
  editProject,
  createProject: () => addProject(buildProject()),
  duplicateProject: ({project}) => duplicateProject(project.id),
  renameProject: ({project, serialNumber}) =>
    renameProject(project.id, `Name ${serialNumber}`),
  deleteProject: ({project}) => deleteProject(project.id),
  restoreProjects: () =>
    addProjects([buildProject(), buildProject()], {isRestore: true}),
  refreshThumbnail: ({project}) => refreshThumbnail(project.id),
  shareProject: ({project}) => shareProjectFile(project),
  shareLibrary,
  savePalette: ({serialNumber}) =>
    savePalette(buildNamedPalette('Saved', serialNumber)),
  importPalettes: ({serialNumber}) =>
    addPalettes(
      ['A', 'B'].map((name) => buildNamedPalette(name, serialNumber)),
    ),
  updatePalette: ({palette, serialNumber}) =>
    updatePalette(buildNamedPalette(palette.name, serialNumber)),
  deletePalette: ({palette}) => deletePalette(palette.name),
  changeSetting,
};
