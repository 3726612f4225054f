/**
 * @typedef {object} Candidate
 * @property {import('../types').Project} project
 * @property {Record<string, number> | null} metrics `null` if its image is empty.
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
 * @param {(rejected?: Candidate) => Candidate} sampleCandidate Receives the previous attempt.
 * @param {object} options
 * @param {Record<string, number>} options.minMetrics Positive lower bounds, by metric name.
 * @param {number} options.maxAttemptCount
 * @returns {Candidate} The first that meets every bound, or else the one that came nearest.
 */
export function selectCandidate(
  sampleCandidate,
  {minMetrics, maxAttemptCount},
) {
  const getScore = ({metrics}) => scoreMetrics(metrics, minMetrics);
  let candidate = sampleCandidate();
  let bestCandidate = candidate;
  let attemptCount = 1;
  while (attemptCount < maxAttemptCount && getScore(bestCandidate) < 1) {
    candidate = sampleCandidate(candidate);
    attemptCount++;
    if (getScore(candidate) > getScore(bestCandidate)) {
      bestCandidate = candidate;
    }
  }
  return bestCandidate;
}
