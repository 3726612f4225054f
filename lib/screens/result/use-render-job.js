import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useIsAppActive, useServices} from '../../components';
import {createJobControl} from '../../renderer/job-control';
import {
  resetRenderJob,
  runRenderJob,
  selectRenderJob,
} from '../../store/render-job';

/**
 * Runs `request` while the component is mounted. The job keeps the screen awake, and pauses while
 * the app is not active.
 * @param {import('../../store/render-job/output-plan').RenderRequest} request
 * @returns {{
 *   job: import('../../store/render-job/render-job-slice').RenderJob,
 *   isInProgress: boolean,
 *   pixelViewRef: React.RefObject,
 *   cancelJob: () => void,
 *   retryJob: () => void,
 * }} The `PixelView` of `pixelViewRef` shows the picture as it forms.
 */
export function useRenderJob(request) {
  const dispatch = useDispatch();
  const {deviceCapabilities} = useServices();
  const job = useSelector(selectRenderJob);
  const isAppActive = useIsAppActive();
  const pixelViewRef = useRef(null);
  const attemptRef = useRef(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isInProgress = job.state === 'running' || job.state === 'encoding';

  useEffect(() => {
    const control = createJobControl();
    const onPreview = (frame) => pixelViewRef.current?.drawFrame(frame);
    const {abort} = dispatch(runRenderJob({request, control, onPreview}));
    attemptRef.current = {control, abort};
    return () => {
      abort();
      dispatch(resetRenderJob());
    };
  }, [attemptIndex, dispatch, request]);

  useEffect(() => {
    const {control} = attemptRef.current;
    if (!isAppActive) {
      control.pause();
    }
    return control.resume;
  }, [attemptIndex, isAppActive, request]);

  useEffect(() => {
    deviceCapabilities.setKeepAwake(isInProgress);
    return () => deviceCapabilities.setKeepAwake(false);
  }, [deviceCapabilities, isInProgress]);

  return {
    job,
    isInProgress,
    pixelViewRef,
    cancelJob: () => attemptRef.current.abort(),
    retryJob: () => setAttemptIndex(attemptIndex + 1),
  };
}
