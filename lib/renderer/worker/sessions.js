/** State that this worker keeps between requests, such as a histogram, by session id. */
export const sessions = new Map();

/**
 * @param {number} sessionId
 * @returns {object} The state that an earlier request stored in `sessions`.
 */
export function getSession(sessionId) {
  if (!sessions.has(sessionId)) {
    throw new Error(`sessionId ${sessionId} is not open on this worker`);
  }
  return sessions.get(sessionId);
}
