import {formatCount} from '../../project/describe-project';

/**
 * @param {number} probability
 * @returns {string} Such as "about 9 times in 10".
 */
export function describeFrequency(probability) {
  const minProbability = Math.min(probability, 1 - probability);
  if (minProbability === 0) {
    return 'every time';
  }
  const trialCount = Math.max(
    10,
    10 ** Math.ceil(-Math.log10(2 * minProbability)),
  );
  return `about ${formatCount(Math.round(probability * trialCount), 'time')} in ${trialCount}`;
}
