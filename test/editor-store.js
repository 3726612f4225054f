import fc from 'fast-check';

import {createStore} from '../lib/store';
import {openProject} from '../lib/store/editor';
import {buildProject} from './builders';
import {editArbitrary} from './edit-arbitrary';
import {createInProcessPool} from './in-process-worker';

/**
 * @param {import('../lib/project/types').Project} [project]
 * @returns {import('@reduxjs/toolkit').Store} With `project` open, and without autosave.
 */
export function createStoreWithProject(project = buildProject()) {
  const store = createStore({workerPool: createInProcessPool()});
  store.dispatch(openProject(project));
  return store;
}

/**
 * Runs `assertStore` after each of many seeded sequences of edits.
 * @param {(store: import('@reduxjs/toolkit').Store) => void} assertStore
 */
export function assertAfterEdits(assertStore) {
  const property = fc.property(
    fc.array(editArbitrary, {maxLength: 60, size: 'max'}),
    (edits) => {
      const store = createStoreWithProject();
      edits.forEach((edit) => store.dispatch(edit));
      assertStore(store);
    },
  );
  fc.assert(property, {seed: 1, numRuns: 60});
}
