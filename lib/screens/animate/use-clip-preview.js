import {useCallback, useEffect, useRef, useState} from 'react';

import {waitForDuration} from '../../cancellation';
import {writeOutput} from '../../exporter/write-output';
import {useJob, useServices} from '../../hooks';
import {deleteOutputFile} from '../../storage/output-files';

/**
 * Rendering starts after this long without an edit, so that a slider drag restarts nothing and the
 * live render can first show the edit.
 */
export const DEBOUNCE_MS = 300;

/**
 * Renders each of `requests` in turn while `isEnabled`, and deletes each file once it is replaced.
 * @param {import('../../exporter/output-plan').RenderRequest[]} requests A new array starts again.
 * @param {boolean} isEnabled
 * @returns {{
 *   hasStarted: boolean,
 *   path?: string,
 *   error?: Error,
 *   reportError: () => void,
 *   retryPreview: () => void,
 * }} `path` is the file of the last complete request. `reportError` records that it cannot play.
 */
export function useClipPreview(requests, isEnabled) {
  const services = useServices();
  const completedRequestsRef = useRef(new WeakSet());
  // The files that exist, oldest first. React can skip a `preview`, so the state cannot track them.
  const pathsRef = useRef([]);
  const [preview, setPreview] = useState(null);
  const hasStarted = preview?.requests === requests;
  const {path, playbackError} = hasStarted ? preview : {};

  const renderRequests = useCallback(
    async (signal) => {
      await waitForDuration(DEBOUNCE_MS, signal);
      const completedRequests = completedRequestsRef.current;
      const pendingRequests = requests.filter(
        (request) => !completedRequests.has(request),
      );
      if (pendingRequests.length === requests.length) {
        setPreview({requests});
      }
      for (const request of pendingRequests) {
        const {outputPath} = await writeOutput(services, request, {signal});
        if (signal.aborted) {
          await deleteOutputFile(services.fileSystem, outputPath);
          return;
        }
        pathsRef.current.push(outputPath);
        completedRequests.add(request);
        setPreview({requests, path: outputPath});
      }
    },
    [requests, services],
  );
  const {error, retryJob} = useJob(renderRequests, isEnabled);

  const deleteOldestFiles = useCallback(
    (fileCount) =>
      pathsRef.current
        .splice(0, fileCount)
        .forEach((oldPath) => deleteOutputFile(services.fileSystem, oldPath)),
    [services],
  );
  useEffect(() => {
    deleteOldestFiles(path ? pathsRef.current.indexOf(path) : Infinity);
  }, [deleteOldestFiles, path]);
  useEffect(() => () => deleteOldestFiles(Infinity), [deleteOldestFiles]);

  return {
    hasStarted,
    path,
    error: error ?? playbackError,
    reportError: () =>
      setPreview({requests, playbackError: new Error(`Cannot play ${path}`)}),
    retryPreview() {
      completedRequestsRef.current = new WeakSet();
      setPreview(null);
      retryJob();
    },
  };
}
