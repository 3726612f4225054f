import {fitCamera, measureBounds} from '../../engine/fit-camera';
import {renderFrameSync} from '../../engine/frame-render';
import {sampleBatch} from '../../engine/sample-batch';
import {finishRows} from '../../engine/tone-mapping';
import {traceOrbit} from '../../engine/trace-orbit';
import {compressPngRows} from '../../formats/png';
import {addDuration} from './add-duration';

/** Worker requests that sample, filter and compress. They keep no state. */
export default {
  sampleBatch: addDuration(sampleBatch),

  renderFrameSync: addDuration(({project, options}) =>
    renderFrameSync(project, options),
  ),

  fitCamera: ({project}) => fitCamera(project),

  measureBounds: ({project}) => measureBounds(project),

  traceOrbit: ({project}) => traceOrbit(project),

  finishRows: ({shadedRows}) => ({pixels: finishRows(shadedRows)}),

  compressPngRows: ({pixels, format}) => compressPngRows(pixels, format),

  /** Does nothing; receiving it makes the worker load its modules. */
  loadModules() {},
};
