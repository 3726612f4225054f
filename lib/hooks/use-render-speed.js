import {useCallback} from 'react';

import {useJob} from './use-job';
import {useServices} from './use-services';

/**
 * @param {import('../project/types').Project} project Measured again when its identity changes.
 * @param {{isEveryCopyPlotted: boolean}} options
 * @returns {import('../renderer/measure-render-speed').RenderSpeed | undefined} The speed is
 *   `undefined` until it is measured, and after a failure: a screen works without an estimate.
 */
export function useRenderSpeed(project, {isEveryCopyPlotted}) {
  const {renderer} = useServices();
  const measureSpeed = useCallback(
    (signal) =>
      renderer.measureRenderSpeed(project, {isEveryCopyPlotted, signal}),
    [isEveryCopyPlotted, project, renderer],
  );
  return useJob(measureSpeed).result;
}
