import {createRenderer} from './renderer';
import {createPaletteStore} from './storage/palette-store';
import {createProjectStore} from './storage/project-store';
import {createSettingsStore} from './storage/settings-store';
import {createWorkerPool} from './workers/worker-pool';

/**
 * What thunks receive as their extra argument, and components from `useServices`.
 * @typedef {import('./service-types').Services & {
 *   workerPool: import('./workers/worker-pool').WorkerPool,
 *   renderer: import('./renderer').Renderer,
 *   projectStore: import('./storage/project-store').ProjectStore,
 *   paletteStore: import('./storage/palette-store').PaletteStore,
 *   settingsStore: ReturnType<typeof createSettingsStore>,
 * }} AppServices
 */

/**
 * Adds the platform-independent services that are built on the entry point's. `services` can
 * hand in its own `renderer` and `projectStore`.
 * @param {import('./service-types').Services} services
 * @returns {AppServices}
 */
export function createAppServices(services) {
  const {createWorker, deviceCapabilities, fileSystem} = services;
  const workerPool = createWorkerPool(
    createWorker,
    deviceCapabilities.workerCount,
  );
  return {
    workerPool,
    renderer: createRenderer(workerPool),
    projectStore: createProjectStore(fileSystem),
    paletteStore: createPaletteStore(fileSystem),
    settingsStore: createSettingsStore(services),
    ...services,
  };
}
