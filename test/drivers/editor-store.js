import {createStore} from '../../lib/store';
import {openProject} from '../../lib/store/editor';
import {buildProject} from '../builders/project';
import {createInProcessPool} from '../fakes/in-process-worker';

/**
 * @param {import('../../lib/project/types').Project} [project]
 * @returns {import('@reduxjs/toolkit').Store} With `project` open, and without autosave.
 */
export function createStoreWithProject(project = buildProject()) {
  const store = createStore({workerPool: createInProcessPool()});
  store.dispatch(openProject(project));
  return store;
}
