import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useJob, useServices} from '../../hooks';
import {
  resetRenderJob,
  runRenderJob,
  selectRenderJob,
} from '../../store/render-job';

/**
 * Runs `request` while the component is mounted. The job keeps the screen awake.
 * @param {import('../../exporter/output-plan').RenderRequest} request
 * @returns {{
 *   job: import('../../store/render-job').RenderJob,
 *   isInProgress: boolean,
 *   pixelViewRef: React.RefObject,
 *   cancelJob: () => void,
 *   retryJob: () => void,
 * }} The `PixelView` of `pixelViewRef` shows the image as it forms.
 */
export function useRenderJob(request) {
  const dispatch = useDispatch();
  const {deviceCapabilities} = useServices();
  const job = useSelector(selectRenderJob);
  const pixelViewRef = useRef(null);
  const [isCancelled, setIsCancelled] = useState(false);
  const isInProgress = job.state === 'running' || job.state === 'encoding';

  const runJob = useCallback(
    (signal) => {
      const onPreview = (frame) => pixelViewRef.current?.drawFrame(frame);
      return dispatch(runRenderJob({request, onPreview}, {signal}));
    },
    [dispatch, request],
  );
  const {retryJob} = useJob(runJob, !isCancelled);

  useEffect(() => () => dispatch(resetRenderJob()), [dispatch]);

  useEffect(() => {
    deviceCapabilities.setKeepAwake(isInProgress);
    return () => deviceCapabilities.setKeepAwake(false);
  }, [deviceCapabilities, isInProgress]);

  return {
    job,
    isInProgress,
    pixelViewRef,
    cancelJob: () => setIsCancelled(true),
    retryJob,
  };
}
