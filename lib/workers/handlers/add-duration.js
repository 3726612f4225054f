/**
 * @param {(request: object) => object} handler
 * @returns {(request: object) => object} `handler`, with `durationMs` added to each reply, so that
 *   the sender can adapt the size of its next request.
 */
export function addDuration(handler) {
  return (request) => {
    const startTime = Date.now();
    const reply = handler(request);
    return {...reply, durationMs: Date.now() - startTime};
  };
}
