import {useEffect, useState} from 'react';

/**
 * Calls `runJob`, and again whenever its identity changes. Its `signal` is aborted when the job is
 * replaced or disabled, when it has settled, and when the component unmounts. A job that was
 * disabled before it settled starts again once it is enabled.
 * @template T
 * @param {(signal: AbortSignal) => Promise<T>} runJob A memoized function.
 * @param {boolean} [isEnabled]
 * @returns {{
 *   status: 'pending' | 'done' | 'failed',
 *   result?: T,
 *   error?: Error,
 *   retryJob: () => void,
 * }}
 */
export function useJob(runJob, isEnabled = true) {
  const [settledJob, setSettledJob] = useState(null);
  const isPending = settledJob?.runJob !== runJob;

  useEffect(() => {
    if (!isPending || !isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    function settleJob(outcome) {
      if (!controller.signal.aborted) {
        setSettledJob({runJob, outcome});
      }
    }
    runJob(controller.signal).then(
      (result) => settleJob({status: 'done', result}),
      (error) => settleJob({status: 'failed', error}),
    );
    return () => controller.abort();
  }, [isEnabled, isPending, runJob]);

  return {
    ...(isPending ? {status: 'pending'} : settledJob.outcome),
    retryJob: () => setSettledJob(null),
  };
}
