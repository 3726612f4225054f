import {useCallback, useEffect, useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {useJob, useServices} from '../../hooks';
import {getRenderSize} from '../../hooks/render-scale';
import {requestGenerateRandomProject} from '../../workers/requests';

/** Each preloaded page renders this on one worker. It has a pixel for each point of a phone. */
const PRELOAD_QUALITY = {maxPixelCount: 3.5e5, passes: 8};

/** The current page renders this on every worker. */
const REFINED_QUALITY = {maxPixelCount: 2e6, passes: 12, isParallel: true};

const REFINEMENT_BLEND_MS = 400;

/**
 * Generates and renders the project of `seed`. It holds the last frame while it has no view.
 * @param {number} seed
 * @param {object} options
 * @param {import('../../engine/camera').Size} options.size Of the view, in points.
 * @param {boolean} options.hasView Whether a `PixelView` takes `pixelViewRef` once there is a
 *   `project`.
 * @param {boolean} options.shouldRefine Replaces the first frame with a sharper one. If that render
 *   fails, the first frame stays.
 * @param {import('p-limit').LimitFunction} options.limitConcurrency Queues the first frame's job.
 * @returns {{
 *   project: import('../../project/types').Project | null,
 *   hasFailed: boolean,
 *   pixelViewRef: React.RefObject,
 *   retryJob: () => void,
 * }} `project` is `null` until it has a frame. `retryJob` keeps its identity.
 */
export function useRandomProject(
  seed,
  {size, hasView, shouldRefine, limitConcurrency},
) {
  const {renderer, workerPool} = useServices();
  const [project, setProject] = useState(null);
  const pixelViewRef = useRef(null);
  const frameRef = useRef(null);

  const drawProject = useCallback(
    async (generatedProject, {maxPixelCount, ...options}, signal) => {
      frameRef.current = await renderer.renderFrame(generatedProject, {
        ...getRenderSize(size, maxPixelCount),
        ...options,
        signal,
      });
      pixelViewRef.current?.drawFrame(frameRef.current, REFINEMENT_BLEND_MS);
    },
    [renderer, size],
  );

  const preloadProject = useCallback(
    (signal) =>
      limitConcurrency(async () => {
        const generatedProject = await requestGenerateRandomProject(
          workerPool,
          {seed},
          signal,
        );
        await drawProject(generatedProject, PRELOAD_QUALITY, signal);
        setProject(generatedProject);
      }),
    [drawProject, limitConcurrency, seed, workerPool],
  );
  const {status, retryJob} = useJob(preloadProject);

  const refineFrame = useCallback(
    (signal) => drawProject(project, REFINED_QUALITY, signal),
    [drawProject, project],
  );
  useJob(refineFrame, shouldRefine && status === 'done');

  useEffect(() => {
    pixelViewRef.current?.drawFrame(frameRef.current);
  }, [hasView, project]);

  return {
    project,
    hasFailed: status === 'failed',
    pixelViewRef,
    retryJob: useLatestCallback(retryJob),
  };
}
