import {useCallback, useState} from 'react';

import {waitForDuration} from '../../cancellation';
import {
  compensatePasses,
  measureOutputSpeed,
} from '../../exporter/measure-output';
import {planOutput} from '../../exporter/output-plan';
import {useIsScreenVisible, useJob, useServices} from '../../hooks';
import {estimateDuration} from '../../renderer/measure-render-speed';
import {describeFile} from './output-text';

/** A slider drag measures nothing until it rests this long. */
const PASSES_DELAY_MS = 100;

/** Each timed period holds the workers, so the preview gets this long to draw before it. */
const TRIAL_PAUSE_MS = 350;

/**
 * Measures the speed again only for another size or file format.
 * @param {import('../../exporter/output-plan').RenderRequest} request A memoized request.
 * @returns {{passes: number, estimatedSec?: number, pixelCost?: number}} The passes that the job will
 *   take. The other fields are missing until they are measured, and after a failure.
 */
export function useEstimate(request) {
  const {renderer} = useServices();
  const isVisible = useIsScreenVisible();
  const [passMultiplier, setPassMultiplier] = useState(1);
  useJob(
    useCallback(
      async (signal) => {
        await waitForDuration(PASSES_DELAY_MS, signal);
        const {passes} = await compensatePasses(renderer, request, signal);
        setPassMultiplier(passes / request.passes);
      },
      [request, renderer],
    ),
    isVisible,
  );

  const fileKey = describeFile(request);
  const [speedsByFile, setSpeedsByFile] = useState({});
  const speed = speedsByFile[fileKey];
  useJob(
    useCallback(
      async (signal) => {
        const measuredSpeed = await measureOutputSpeed(renderer, request, {
          pauseMs: TRIAL_PAUSE_MS,
          signal,
        });
        setSpeedsByFile((speeds) => ({...speeds, [fileKey]: measuredSpeed}));
      },
      [fileKey, request, renderer],
    ),
    isVisible && !speed,
  );

  const passes = Math.round(request.passes * passMultiplier);
  const {workload} = planOutput({...request, passes});
  return {
    passes,
    estimatedSec: speed && estimateDuration(workload, speed) / 1000,
    pixelCost: speed && speed.pixelMs / speed.sampleMs,
  };
}
