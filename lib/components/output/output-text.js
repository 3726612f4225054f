import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

import {planOutput} from '../../exporter/output-plan';

/**
 * @param {import('../../exporter/output-plan').RenderRequest} request
 * @returns {string} Such as "1080 × 1350 PNG".
 */
export function describeFile(request) {
  const {extension} = planOutput(request).format;
  return `${request.width} × ${request.height} ${extension.toUpperCase()}`;
}

/**
 * @param {number} durationSec
 * @returns {string} Such as "about 6 seconds" or "about 2 minutes".
 */
export function formatEstimate(durationSec) {
  return `about ${formatDistanceStrict(0, 1000 * Math.max(durationSec, 1))}`;
}
