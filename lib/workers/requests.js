/**
 * The client function of each worker request. The handler of the same name, in `handlers/`,
 * documents the request's fields and its reply.
 */

/**
 * @param {string} type The name of a handler.
 * @returns {(sender: import('./worker-pool').WorkerPool | import('./worker-pool').WorkerSession,
 *   fields?: object, signal?: AbortSignal) => Promise<object>}
 */
const defineRequest = (type) => (sender, fields, signal) =>
  sender.sendRequest({...fields, type}, signal);

// handlers/render-handlers.js
export const requestCreateStreams = defineRequest('createStreams');
export const requestSampleBatch = defineRequest('sampleBatch');
export const requestRenderFrameSync = defineRequest('renderFrameSync');
export const requestMeasureVisibleFraction = defineRequest(
  'measureVisibleFraction',
);
export const requestFitCamera = defineRequest('fitCamera');
export const requestMeasureBounds = defineRequest('measureBounds');
export const requestFitSymmetry = defineRequest('fitSymmetry');
export const requestTraceOrbit = defineRequest('traceOrbit');
export const requestRenderRows = defineRequest('renderRows');
export const requestCompressPngRows = defineRequest('compressPngRows');
export const requestDecompressPngRows = defineRequest('decompressPngRows');

// handlers/histogram-handlers.js
export const requestCreateHistogram = defineRequest('createHistogram');
export const requestAddBatch = defineRequest('addBatch');
export const requestSampleIntoHistogram = defineRequest('sampleIntoHistogram');
export const requestStartRead = defineRequest('startRead');
export const requestExtractRows = defineRequest('extractRows');
export const requestReadRows = defineRequest('readRows');

// handlers/generator-handlers.js
export const requestGenerateRandomProject = defineRequest(
  'generateRandomProject',
);
export const requestMutateProject = defineRequest('mutateProject');

// handlers/clip-handlers.js
export const requestMeasureMaxCount = defineRequest('measureMaxCount');
export const requestMeasureMotion = defineRequest('measureMotion');
export const requestCreateGifPalette = defineRequest('createGifPalette');
export const requestMapToGifPalette = defineRequest('mapToGifPalette');
export const requestEncodeGifFrame = defineRequest('encodeGifFrame');

// handlers/import-handlers.js
export const requestDecodeText = defineRequest('decodeText');
export const requestConvertFlame = defineRequest('convertFlame');
export const requestSerializeFlame = defineRequest('serializeFlame');
export const requestConvertGradient = defineRequest('convertGradient');
export const requestExtractStops = defineRequest('extractStops');
