import {addBatch, createHistogram} from '../../engine/histogram';
import {
  createRowExtractor,
  renderRows,
  summarizeHistogram,
} from '../../engine/render-rows';
import {sampleBatch} from '../../engine/sampling/sample-batch';
import {addDuration} from './add-duration';

/**
 * @type {Map<number, {histogram: import('../../engine/histogram').Histogram,
 *   summary?: import('../../engine/render-rows').HistogramSummary, extractRows?: Function}>}
 */
const sessionsById = new Map();

function getSession(sessionId) {
  if (!sessionsById.has(sessionId)) {
    throw new Error(`sessionId ${sessionId} has no histogram on this worker`);
  }
  return sessionsById.get(sessionId);
}

/** Worker requests of a session, whose histogram the worker keeps between them. */
export default {
  createHistogram({sessionId, project, band, stream}) {
    const previous = sessionsById.get(sessionId)?.histogram;
    sessionsById.set(sessionId, {
      histogram: createHistogram({project, band, stream}, previous),
    });
  },

  addBatch: ({sessionId, batch}) =>
    addBatch(getSession(sessionId).histogram, batch),

  /** Like `sampleBatch` followed by `addBatch`, so the reply has no `batch`. */
  sampleIntoHistogram: addDuration(({sessionId, stream, sampleCount}) => {
    const {histogram} = getSession(sessionId);
    const {project, band} = histogram;
    const {batch, ...reply} = sampleBatch({project, band, stream, sampleCount});
    addBatch(histogram, batch);
    return reply;
  }),

  /** Sets the tone of the rows that follow, and replies with the result of `measureCoverage`. */
  startRead({
    sessionId,
    toneSettings,
    maxCount,
    bloomReduction,
    isStaleAllowed,
  }) {
    const session = getSession(sessionId);
    const {histogram, summary} = session;
    if (
      !summary ||
      (summary.sampleCount !== histogram.imageSums.sampleCount &&
        !isStaleAllowed)
    ) {
      session.summary = summarizeHistogram(histogram);
    }
    session.extractRows = createRowExtractor(
      histogram,
      session.summary,
      toneSettings,
      {maxCount, bloomReduction},
    );
    return session.summary.status;
  },

  /** Replies with the fields of a `renderRows` request. */
  extractRows: ({sessionId, rows}) => ({
    source: getSession(sessionId).extractRows(rows),
  }),

  /** Like `extractRows` followed by `renderRows`. */
  readRows: ({sessionId, rows}) => ({
    pixels: renderRows(getSession(sessionId).extractRows(rows)),
  }),

  closeSession({sessionId}) {
    sessionsById.delete(sessionId);
  },
};
