import {useEffect, useState} from 'react';

import {createJobControl} from '../../renderer/job-control';
import {useServices} from '../services-context';

/**
 * Sends `request` to a worker, and again whenever its identity changes.
 * @param {object} request
 * @returns {{result: object | null, isPending: boolean, hasFailed: boolean, retryRequest: () => void}}
 */
export function useWorkerResult(request) {
  const {workerPool} = useServices();
  const [outcome, setOutcome] = useState(null);
  const isPending = outcome?.request !== request;

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const control = createJobControl();
    workerPool.sendRequest(request, control).then(
      (result) => setOutcome({request, result}),
      () => {
        if (!control.isCancelled()) {
          setOutcome({request, result: null});
        }
      },
    );
    return control.cancel;
  }, [isPending, request, workerPool]);

  const result = isPending ? null : outcome.result;
  return {
    result,
    isPending,
    hasFailed: !isPending && result === null,
    retryRequest: () => setOutcome(null),
  };
}
