import {getToneSettings} from '../../../engine/tone';
import {computeAlpha, LINEAR_COUNT_THRESHOLD} from '../../../engine/tone-curve';
import {getFlameIntensity} from '../flam3-model';
import {fitTone, measureCountDistribution} from '../tone-fit';

const FLAME_TONE_LIMITS = {
  brightness: {min: 0.01, max: Infinity},
  gamma: {min: 0.2, max: 15},
};

/**
 * Chooses the flam3 tone attributes that come closest to the image of `project`.
 * @param {import('../../../project/types').Project} project
 * @param {number} plottedFraction The fraction of flam3's iterations that plot a point.
 * @returns {Record<string, number>} Empty if no sample lands in the view.
 */
export function matchFlameTone(project, plottedFraction) {
  const {groups, exposure, densityScale} = measureCountDistribution(project);
  if (groups.length === 0) {
    return {};
  }
  const tone = {...getToneSettings(project), ...exposure};
  const getIntensity = (count) =>
    getFlameIntensity(count * densityScale * plottedFraction);
  const levels = groups.map(({count, pixelCount}) => ({
    intensity: getIntensity(count),
    targetAlpha: computeAlpha(tone, count),
    pixelCount,
  }));
  const {brightness, gamma} = fitTone(levels, FLAME_TONE_LIMITS);
  const thresholdCount = LINEAR_COUNT_THRESHOLD / exposure.countScale;
  return {
    brightness,
    gamma,
    gamma_threshold: brightness * getIntensity(thresholdCount),
  };
}
