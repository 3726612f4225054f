/**
 * @typedef {object} Candidate
 * @property {import('../types').Project} project
 * @property {Record<string, number> | null} metrics `null` if its picture is empty.
 */

/** Returns the lowest ratio of a metric to its minimum, so 1 or more means that all are met. */
function scoreMetrics(metrics, minMetrics) {
  if (!metrics) {
    return -Infinity;
  }
  return Math.min(
    ...Object.entries(minMetrics).map(([name, min]) => metrics[name] / min),
  );
}

/**
 * Rejection sampling with a bounded number of attempts.
 * @param {(rejected?: Candidate) => Candidate} drawCandidate Receives the previous attempt.
 * @param {object} options
 * @param {Record<string, number>} options.minMetrics Positive lower bounds, by metric name.
 * @param {number} options.maxAttemptCount
 * @returns {Candidate} The first that meets every bound, or else the one that came nearest.
 */
export function selectCandidate(drawCandidate, {minMetrics, maxAttemptCount}) {
  let candidate = drawCandidate();
  let best = candidate;
  let bestScore = scoreMetrics(best.metrics, minMetrics);
  for (
    let attemptCount = 1;
    attemptCount < maxAttemptCount && bestScore < 1;
    attemptCount++
  ) {
    candidate = drawCandidate(candidate);
    const score = scoreMetrics(candidate.metrics, minMetrics);
    if (score > bestScore) {
      best = candidate;
      bestScore = score;
    }
  }
  return best;
}
