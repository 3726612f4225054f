import clipHandlers from './handlers/clip-handlers';
import generatorHandlers from './handlers/generator-handlers';
import histogramHandlers from './handlers/histogram-handlers';
import importHandlers from './handlers/import-handlers';
import renderHandlers from './handlers/render-handlers';

const HANDLERS = {
  ...renderHandlers,
  ...histogramHandlers,
  ...generatorHandlers,
  ...clipHandlers,
  ...importHandlers,
};

/**
 * Answers one request. The workers of every platform call this function.
 * @param {{type: string}} request `type` names the handler, which receives the whole request.
 * @returns {object | null} The reply. The worker never modifies it afterward, because the phone's
 *   transport caches what it has sent by identity.
 */
export function handleRequest(request) {
  const handler = HANDLERS[request.type];
  if (!handler) {
    throw new TypeError(
      `request.type must name a handler, got ${request.type}`,
    );
  }
  return handler(request) ?? null;
}
