import {createAppServices} from '../lib/app-services';
import {createProjectStore} from '../lib/storage/project-store';
import {createStore} from '../lib/store';
import {waitForLibrary} from '../lib/store/library';
import {startApp} from '../lib/store/start-app';

/**
 * Stores `projects`, then starts a store as a launch of the app does.
 * @param {import('../lib/service-types').Services} services
 * @param {import('../lib/project/types').Project[]} [projects]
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
 * @param {import('../lib/service-types').Services} services
 * @returns {Promise<import('../lib/project/types').Project[]>} The projects on disk, by name.
 */
export async function listStoredProjects({fileSystem}) {
  const {entries} = await createProjectStore(fileSystem).listProjects();
  return entries
    .map(({project}) => project)
    .sort((first, second) => first.name.localeCompare(second.name));
}

/**
 * @param {import('../lib/service-types').Services} services
 * @returns {Promise<string[]>} The sorted names of the projects on disk.
 */
export async function listStoredNames(services) {
  return (await listStoredProjects(services)).map(({name}) => name);
}

/**
 * @param {ReturnType<typeof import('./services').createTestServices>} services
 * @returns {Promise<Uint8Array>} The content of the file that was shared last.
 */
export function readSharedFile({fileSystem, shareSheet}) {
  const [{path}] = shareSheet.shareFile.mock.lastCall;
  return fileSystem.readBytes(path);
}
