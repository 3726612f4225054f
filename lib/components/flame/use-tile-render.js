import {useEffect, useRef, useState} from 'react';

import {createJobControl} from '../../renderer/job-control';
import {renderFrame} from '../../renderer/render-frame';
import {useIsScreenVisible} from '../hooks/use-is-screen-visible';
import {useIsTablet} from '../hooks/use-is-tablet';
import {useServices} from '../services-context';

/** A low-resolution picture first, so that a whole grid of tiles fills quickly. */
const PHONE_STAGES = [
  {width: 96, height: 96, passes: 4},
  {width: 288, height: 288, passes: 8},
];

const TABLET_STAGES = [...PHONE_STAGES, {width: 512, height: 512, passes: 8}];

/**
 * Renders a small square picture into a `PixelView` while the screen is visible.
 * @param {import('../../project/types').Project | null} project
 * @returns {{pixelViewRef: React.RefObject, status: 'pending' | 'drawn' | 'failed'}} Unless the
 *   status is `drawn`, the view can still show the previous project.
 */
export function useTileRender(project) {
  const {workerPool} = useServices();
  const isVisible = useIsScreenVisible();
  const stages = useIsTablet() ? TABLET_STAGES : PHONE_STAGES;
  const pixelViewRef = useRef(null);
  const completedProjectRef = useRef(null);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (!project || !isVisible || completedProjectRef.current === project) {
      return undefined;
    }
    const control = createJobControl();
    async function renderStages() {
      completedProjectRef.current = null;
      for (const stage of stages) {
        const frame = await renderFrame(workerPool, project, {
          ...stage,
          control,
        });
        pixelViewRef.current?.drawFrame(frame);
        setOutcome({project, status: 'drawn'});
      }
      completedProjectRef.current = project;
    }
    renderStages().catch(() => {
      if (!control.isCancelled()) {
        setOutcome({project, status: 'failed'});
      }
    });
    return control.cancel;
  }, [isVisible, project, stages, workerPool]);

  return {
    pixelViewRef,
    status: outcome?.project === project ? outcome.status : 'pending',
  };
}
