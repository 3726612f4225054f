import {measureExposure} from '../../engine/exposure';
import {addBatch, createHistogram} from '../../engine/histogram';
import {sampleBatch} from '../../engine/sample-batch';
import {shadeRows, toneMapRows} from '../../engine/tone-mapping';
import {addDuration} from './add-duration';

const histogramsBySessionId = new Map();

function getHistogram(sessionId) {
  if (!histogramsBySessionId.has(sessionId)) {
    throw new Error(`sessionId ${sessionId} has no histogram on this worker`);
  }
  return histogramsBySessionId.get(sessionId);
}

/** Worker requests of a session, whose histogram the worker keeps between them. */
export default {
  createHistogram({sessionId, band, palette}) {
    const previous = histogramsBySessionId.get(sessionId);
    histogramsBySessionId.set(
      sessionId,
      createHistogram(band, palette, previous),
    );
  },

  addBatch: ({sessionId, batch}) => addBatch(getHistogram(sessionId), batch),

  /** Like `sampleBatch` followed by `addBatch`, but the reply's `batch` holds no records. */
  sampleIntoHistogram: addDuration((request) => {
    const {batch, stream} = sampleBatch(request);
    addBatch(getHistogram(request.sessionId), batch);
    const {records, densityRecords, ...counts} = batch;
    return {batch: counts, stream};
  }),

  measureExposure: ({sessionId}) => measureExposure(getHistogram(sessionId)),

  toneMapRows: ({sessionId, tone, rows}) => ({
    pixels: toneMapRows(getHistogram(sessionId), tone, rows),
  }),

  shadeRows: ({sessionId, tone, rows}) =>
    shadeRows(getHistogram(sessionId), tone, rows),

  closeSession({sessionId}) {
    histogramsBySessionId.delete(sessionId);
  },
};
