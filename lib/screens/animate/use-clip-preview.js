import {useEffect, useRef, useState} from 'react';

import {useIsScreenVisible, useServices} from '../../components';
import {ERROR_CODES} from '../../errors';
import {createJobControl} from '../../renderer/job-control';
import {deleteOutputFile} from '../../storage/output-files';
import {writeOutput} from '../../store/render-job';

/** Rendering starts after this long without an edit, so that a slider drag restarts nothing. */
const DEBOUNCE_MS = 120;

const IDLE_PREVIEW = {phase: 'idle'};
const RENDERING_PREVIEW = {phase: 'rendering'};
const FAILED_PREVIEW = {phase: 'failed'};

/**
 * Renders each of `requests` in turn while the screen is visible, and deletes each file once it is
 * replaced. Until the first file is complete, its frames go to the `PixelView` of `pixelViewRef`.
 * @param {import('../../store/render-job/output-plan').RenderRequest[]} requests A new array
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
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const control = createJobControl();

    function showFrame(frame) {
      pixelViewRef.current?.drawFrame(frame);
      setPreview(RENDERING_PREVIEW);
    }

    async function renderRequests() {
      const completedRequests = completedRequestsRef.current;
      await control.waitForDuration(DEBOUNCE_MS);
      const pendingRequests = requests.filter(
        (request) => !completedRequests.has(request),
      );
      for (const request of pendingRequests) {
        const onPreview = request === requests[0] ? showFrame : undefined;
        const {outputPath} = await writeOutput(services, request, {
          control,
          onPreview,
        });
        completedRequests.add(request);
        setPreview({phase: 'ready', path: outputPath});
      }
    }

    if (requests.length === 0) {
      setPreview(IDLE_PREVIEW);
    } else if (isVisible) {
      renderRequests().catch((error) => {
        if (error.code !== ERROR_CODES.CANCELLED) {
          setPreview(FAILED_PREVIEW);
        }
      });
    }
    return control.cancel;
  }, [attemptIndex, isVisible, requests, services]);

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
    setAttemptIndex(attemptIndex + 1);
  }

  const reportFailure = () => setPreview(FAILED_PREVIEW);

  return {phase, path, pixelViewRef, reportFailure, retryPreview};
}
