import {useCallback, useRef, useState} from 'react';

import {getRenderScale} from './render-scale';
import {useIsScreenVisible} from './use-is-screen-visible';
import {useJob} from './use-job';
import {useServices} from './use-services';

/** A tile of over twice this many pixels on a side first shows an image of this side. */
const PREVIEW_SIDE = 96;

function getStageSides(size) {
  const side = Math.round(size * getRenderScale());
  return side > 2 * PREVIEW_SIDE ? [PREVIEW_SIDE, side] : [side];
}

/**
 * Renders a small square image into a `PixelView` while the screen is visible.
 * @param {import('../project/types').Project | null} project
 * @param {number} size The side of the view in points.
 * @returns {{pixelViewRef: React.RefObject, status: 'pending' | 'drawn' | 'failed'}} Unless the
 *   status is `drawn`, the view can still show the previous project.
 */
export function useTileRender(project, size) {
  const {renderer} = useServices();
  const isVisible = useIsScreenVisible();
  const pixelViewRef = useRef(null);
  const [drawnProject, setDrawnProject] = useState();

  const renderStages = useCallback(
    async (signal) => {
      for (const side of getStageSides(size)) {
        const frame = await renderer.renderTile(project, {side, signal});
        pixelViewRef.current?.drawFrame(frame);
        setDrawnProject(project);
      }
    },
    [project, renderer, size],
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
