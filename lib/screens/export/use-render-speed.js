import {useEffect, useState} from 'react';

import {useServices} from '../../components';
import {createJobControl} from '../../renderer/job-control';
import {measureRenderSpeed} from '../../renderer/measure-render-speed';

/**
 * @param {import('../../project/types').Project} project Measured again when its identity changes.
 * @param {{isEveryCopyPlotted: boolean}} options
 * @returns {import('../../renderer/measure-render-speed').RenderSpeed | null} `null` until measured.
 */
export function useRenderSpeed(project, {isEveryCopyPlotted}) {
  const {workerPool} = useServices();
  const [renderSpeed, setRenderSpeed] = useState(null);
  useEffect(() => {
    const control = createJobControl();
    measureRenderSpeed(workerPool, project, {isEveryCopyPlotted, control})
      .then(setRenderSpeed)
      // The screen works without an estimate, and its preview reports a failed worker.
      .catch(() => {});
    return control.cancel;
  }, [isEveryCopyPlotted, project, workerPool]);
  return renderSpeed;
}
