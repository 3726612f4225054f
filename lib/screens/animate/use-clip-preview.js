import {useCallback, useEffect, useRef, useState} from 'react';

import {waitForDuration} from '../../cancellation';
import {writeOutput} from '../../exporter/write-output';
import {useIsScreenVisible, useJob, useServices} from '../../hooks';
import {deleteOutputFile} from '../../storage/output-files';

/** Rendering starts after this long without an edit, so that a slider drag restarts nothing. */
const DEBOUNCE_MS = 120;

const IDLE_PREVIEW = {phase: 'idle'};
const RENDERING_PREVIEW = {phase: 'rendering'};
const FAILED_PREVIEW = {phase: 'failed'};

/**
 * Renders each of `requests` in turn while the screen is visible, and deletes each file once it is
 * replaced. Until the first file is complete, its frames go to the `PixelView` of `pixelViewRef`.
 * @param {import('../../exporter/output-plan').RenderRequest[]} requests A new array
 *   starts again.
 * @returns {{
 *   phase: 'idle' | 'rendering' | 'ready' | 'failed',
 *   path?: string,
 *   pixelViewRef: React.RefObject,
 *   reportFailure: () => void,
 *   retryPreview: () => void,
 * }}
 */
export function useClipPreview(requests) {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const pixelViewRef = useRef(null);
  const completedRequestsRef = useRef(new WeakSet());
  const [{phase, path}, setPreview] = useState(IDLE_PREVIEW);

  const renderRequests = useCallback(
    async (signal) => {
      function showFrame(frame) {
        pixelViewRef.current?.drawFrame(frame);
        setPreview(RENDERING_PREVIEW);
      }

      if (requests.length === 0) {
        setPreview(IDLE_PREVIEW);
        return;
      }
      await waitForDuration(DEBOUNCE_MS, signal);
      const completedRequests = completedRequestsRef.current;
      const pendingRequests = requests.filter(
        (request) => !completedRequests.has(request),
      );
      for (const request of pendingRequests) {
        const onPreview = request === requests[0] ? showFrame : undefined;
        const {outputPath} = await writeOutput(services, request, {
          signal,
          onPreview,
        });
        completedRequests.add(request);
        setPreview({phase: 'ready', path: outputPath});
      }
    },
    [requests, services],
  );
  const {status, retryJob} = useJob(renderRequests, isVisible);

  useEffect(
    () => () => {
      if (path) {
        deleteOutputFile(services.fileSystem, path);
      }
    },
    [path, services],
  );

  function retryPreview() {
    completedRequestsRef.current = new WeakSet();
    setPreview(RENDERING_PREVIEW);
    retryJob();
  }

  const reportFailure = () => setPreview(FAILED_PREVIEW);

  return {
    phase: status === 'failed' ? status : phase,
    path,
    pixelViewRef,
    reportFailure,
    retryPreview,
  };
}
