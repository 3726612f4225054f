import {fitCamera, measureBounds} from '../../engine/fit-camera';
import {
  measureVisibleFraction,
  renderFrameSync,
} from '../../engine/frame-render';
import {renderRows} from '../../engine/render-rows';
import {sampleBatch} from '../../engine/sampling/sample-batch';
import {createStreams} from '../../engine/sampling/stream';
import {traceOrbit} from '../../engine/trace-orbit';
import {compressPngRows, decompressPngRows} from '../../formats/png';
import {fitSymmetry} from '../../project/fit-symmetry';
import {addDuration} from './add-duration';

/** Worker requests that sample, filter and compress. They keep no state. */
export default {
  createStreams: ({project, options}) => ({
    streams: createStreams(project, options),
  }),

  sampleBatch: addDuration(sampleBatch),

  renderFrameSync: addDuration(({project, options}) =>
    renderFrameSync(project, options),
  ),

  measureVisibleFraction: ({project, size}) => ({
    visibleFraction: measureVisibleFraction(project, size),
  }),

  fitCamera: ({project}) => fitCamera(project),

  measureBounds: ({project}) => measureBounds(project),

  fitSymmetry,

  traceOrbit: ({project}) => traceOrbit(project),

  renderRows: ({source}) => ({pixels: renderRows(source)}),

  compressPngRows: ({pixels, format}) => compressPngRows(pixels, format),

  decompressPngRows: ({rows, format, columns}) => ({
    pixels: decompressPngRows(rows, format, columns),
  }),

  /** Does nothing; receiving it makes the worker load its modules. */
  loadModules() {},
};
