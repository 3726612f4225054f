import {useCallback, useRef, useState} from 'react';

import {useIsScreenVisible} from './use-is-screen-visible';
import {useIsTablet} from './use-is-tablet';
import {useJob} from './use-job';
import {useServices} from './use-services';

/** A low-resolution image first, so that a whole grid of tiles fills quickly. */
const PHONE_STAGES = [
  {width: 96, height: 96, passes: 4},
  {width: 288, height: 288, passes: 8},
];

const TABLET_STAGES = [...PHONE_STAGES, {width: 512, height: 512, passes: 8}];

/**
 * Renders a small square image into a `PixelView` while the screen is visible.
 * @param {import('../project/types').Project | null} project
 * @returns {{pixelViewRef: React.RefObject, status: 'pending' | 'drawn' | 'failed'}} Unless the
 *   status is `drawn`, the view can still show the previous project.
 */
export function useTileRender(project) {
  const {renderer} = useServices();
  const isVisible = useIsScreenVisible();
  const stages = useIsTablet() ? TABLET_STAGES : PHONE_STAGES;
  const pixelViewRef = useRef(null);
  const [drawnProject, setDrawnProject] = useState();

  const renderStages = useCallback(
    async (signal) => {
      for (const stage of stages) {
        const frame = await renderer.renderFrame(project, {...stage, signal});
        pixelViewRef.current?.drawFrame(frame);
        setDrawnProject(project);
      }
    },
    [project, renderer, stages],
  );
  const {status} = useJob(renderStages, Boolean(project) && isVisible);

  if (status === 'failed') {
    return {pixelViewRef, status};
  }
  return {
    pixelViewRef,
    status: project && project === drawnProject ? 'drawn' : 'pending',
  };
}
