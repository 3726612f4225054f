import {useEffect} from 'react';

import {useServices} from '../../components';

/** Starts the first worker while the user chooses, so that the Editor's first frame comes sooner. */
export function useWorkerWarmUp() {
  const {workerPool} = useServices();
  useEffect(() => {
    // The pool replaces a worker that fails, and the first real request reports a lasting failure.
    workerPool.sendRequest({type: 'loadModules'}).catch(() => {});
  }, [workerPool]);
}
