import {createAppServices} from '../../lib/app-services';
import {createStore} from '../../lib/store';
import {waitForLibrary} from '../../lib/store/library';
import {startApp} from '../../lib/store/start-app';

/**
 * Stores `projects`, then starts a store as a launch of the app does.
 * @param {import('../../lib/service-types').Services} services
 * @param {import('../../lib/project/types').Project[]} [projects]
 * @returns {Promise<import('@reduxjs/toolkit').Store>} With its library loaded.
 */
export async function launchStore(services, projects = []) {
  const appServices = createAppServices(services);
  await Promise.all(projects.map(appServices.projectStore.saveProject));
  const store = createStore(appServices);
  await store.dispatch(startApp());
  await store.dispatch(waitForLibrary());
  return store;
}

/**
 * @param {import('../../lib/service-types').Services} services
 * @returns {Promise<import('../../lib/project/types').Project[]>} The projects on disk, by name.
 */
export async function listStoredProjects(services) {
  const {entries} =
    await createAppServices(services).projectStore.listProjects();
  return entries
    .map(({project}) => project)
    .sort((first, second) => first.name.localeCompare(second.name));
}

/**
 * @param {import('../../lib/service-types').Services} services
 * @returns {Promise<string[]>} The sorted names of the projects on disk.
 */
export async function listStoredNames(services) {
  return (await listStoredProjects(services)).map(({name}) => name);
}

/**
 * @param {import('../../lib/service-types').Services} services
 * @returns {Promise<import('../../lib/project/types').Palette[]>} The saved palettes on disk.
 */
export async function listStoredPalettes(services) {
  const {paletteStore} = createAppServices(services);
  return (await paletteStore.loadPalettes()).palettes;
}

/**
 * @param {ReturnType<typeof import('../fakes/services').createTestServices>} services
 * @returns {Promise<Uint8Array>} The content of the file that was shared last.
 */
export function readSharedFile({fileSystem, shareSheet}) {
  const [{path}] = shareSheet.shareFile.mock.lastCall;
  return fileSystem.readBytes(path);
}

/**
 * @param {import('../../lib/service-types').Services} services
 * @param {string} [id]
 * @returns {Promise<import('../../lib/project/types').Project>} The stored version of the project.
 */
export async function readSavedProject(services, id = 'project-1') {
  return (await listStoredProjects(services)).find(
    (project) => project.id === id,
  );
}

/**
 * Stores what an earlier run of the app left.
 * @param {import('../../lib/service-types').Services} services
 * @param {object} state
 * @param {import('../../lib/project/types').Project[]} [state.projects]
 * @param {import('../../lib/project/types').Project} [state.openProject] The project being edited.
 * @param {import('../../lib/project/types').Palette[]} [state.savedPalettes]
 * @param {Partial<import('../../lib/storage/settings-store').Settings>} [state.settings]
 */
export async function storeInitialState(
  services,
  {
    openProject,
    projects = openProject ? [openProject] : [],
    savedPalettes,
    settings,
  },
) {
  const {paletteStore, projectStore, settingsStore} =
    createAppServices(services);
  await Promise.all(
    projects.map((project) => projectStore.saveProject(project)),
  );
  if (openProject) {
    await projectStore.setOpenProjectId(openProject.id);
  }
  if (savedPalettes) {
    await paletteStore.loadPalettes();
    await paletteStore.updatePalettes(() => savedPalettes);
  }
  await settingsStore.saveSettings({
    liveQuality: 'low',
    hasSeenEditorHints: true,
    ...settings,
  });
}
