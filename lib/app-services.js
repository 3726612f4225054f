import {createWorkerPool} from './renderer/worker-pool';
import {createProjectStore} from './storage/project-store';
import {createSettingsStore} from './storage/settings-store';

/**
 * What thunks receive as their extra argument, and components from `useServices`.
 * @typedef {import('./service-types').Services & {
 *   workerPool: import('./renderer/worker-pool').WorkerPool,
 *   projectStore: import('./storage/project-store').ProjectStore,
 *   settingsStore: ReturnType<typeof createSettingsStore>,
 * }} AppServices
 */

/**
 * Adds the platform-independent services that are built on the entry point's.
 * @param {import('./service-types').Services} services
 * @returns {AppServices}
 */
export function createAppServices(services) {
  const {createWorker, deviceCapabilities, fileSystem} = services;
  return {
    ...services,
    workerPool: createWorkerPool(createWorker, deviceCapabilities.workerCount),
    projectStore: createProjectStore(fileSystem),
    settingsStore: createSettingsStore(services),
  };
}
