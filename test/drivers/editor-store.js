import {createStore} from '../../lib/store';
import {openProject} from '../../lib/store/editor';
import {buildProject} from '../builders/project';
import {createInProcessPool} from '../fakes/in-process-worker';

/**
 * @param {import('../../lib/project/types').Project} [project]
 * @param {Partial<import('../../lib/app-services').AppServices>} [services]
 * @returns {import('@reduxjs/toolkit').Store} With `project` open, and without autosave.
 */
export function createStoreWithProject(
  project = buildProject(),
  services = {},
) {
  const store = createStore({workerPool: createInProcessPool(), ...services});
  store.dispatch(openProject(project));
  return store;
}
