import generatorHandlers from './generator-handlers';
import gifHandlers from './gif-handlers';
import importHandlers from './import-handlers';
import renderHandlers from './render-handlers';

const HANDLERS = {
  ...renderHandlers,
  ...generatorHandlers,
  ...gifHandlers,
  ...importHandlers,
};

/**
 * Answers one request. The workers of every platform call this function.
 * @param {{type: string}} request `type` names the handler, which receives the whole request.
 * @returns {object | null} Built from fresh objects, because the phone's transport caches what it
 *   has sent by identity.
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
