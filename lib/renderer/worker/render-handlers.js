import {measureExposure} from '../../engine/exposure';
import {fitCamera} from '../../engine/fit-camera';
import {renderFrameSync} from '../../engine/frame-render';
import {addBatch, createHistogram} from '../../engine/histogram';
import {sampleBatch} from '../../engine/sample-batch';
import {finishRows, shadeRows, toneMapRows} from '../../engine/tone-mapping';
import {traceOrbit} from '../../engine/trace-orbit';
import {compressPngRows} from '../../formats/png';
import {getSession, sessions} from './sessions';

/** Adds `durationMs` to the reply of `handler`, so that the sender can adapt its next request. */
function addDuration(handler) {
  return (request) => {
    const startTime = Date.now();
    const reply = handler(request);
    return {...reply, durationMs: Date.now() - startTime};
  };
}

/** Worker requests that sample, tone map and encode. Those with a `sessionId` share its state. */
export default {
  sampleBatch: addDuration(sampleBatch),

  /** Like `sampleBatch` followed by `addBatch`, but the reply's `batch` holds no records. */
  sampleIntoHistogram: addDuration((request) => {
    const {batch, stream} = sampleBatch(request);
    addBatch(getSession(request.sessionId), batch);
    const {records, densityRecords, ...counts} = batch;
    return {batch: counts, stream};
  }),

  renderFrame: addDuration(({project, options}) =>
    renderFrameSync(project, options),
  ),

  fitCamera: ({project}) => fitCamera(project),

  traceOrbit: ({project}) => traceOrbit(project),

  createHistogram({sessionId, band, palette}) {
    sessions.set(
      sessionId,
      createHistogram(band, palette, sessions.get(sessionId)),
    );
  },

  addBatch: ({sessionId, batch}) => addBatch(getSession(sessionId), batch),

  measureExposure: ({sessionId}) => measureExposure(getSession(sessionId)),

  toneMapRows: ({sessionId, tone, rows}) => ({
    pixels: toneMapRows(getSession(sessionId), tone, rows),
  }),

  shadeRows: ({sessionId, tone, rows}) =>
    shadeRows(getSession(sessionId), tone, rows),

  finishRows: ({shadedRows}) => ({pixels: finishRows(shadedRows)}),

  compressPngRows: ({pixels, format}) => compressPngRows(pixels, format),

  /** Does nothing; receiving it makes the worker load its modules. */
  loadModules() {},

  closeSession({sessionId}) {
    sessions.delete(sessionId);
  },
};
