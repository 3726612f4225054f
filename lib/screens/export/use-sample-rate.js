import {useEffect, useState} from 'react';

import {useServices} from '../../components';
import {createJobControl} from '../../renderer/job-control';
import {measureSampleRate} from '../../renderer/measure-sample-rate';

/**
 * @param {import('../../project/types').Project} project Measured again when its identity changes.
 * @returns {number | null} The result of `measureSampleRate`, once there is one.
 */
export function useSampleRate(project) {
  const {workerPool} = useServices();
  const [sampleRate, setSampleRate] = useState(null);
  useEffect(() => {
    const control = createJobControl();
    measureSampleRate(workerPool, project, control)
      .then(setSampleRate)
      // The screen works without an estimate, and its preview reports a failed worker.
      .catch(() => {});
    return control.cancel;
  }, [project, workerPool]);
  return sampleRate;
}
