import {computeAlpha} from '../../../engine/tone-curve';
import {LIMITS} from '../../../project/limits';
import {getFlameIntensity} from '../flam3-model';
import {fitTone, measureCountDistribution} from '../tone-fit';

/** Below `gammaThreshold`, flam3 blends its gamma curve into a straight line. */
function getFlameAlpha(density, {brightness, gamma, gammaThreshold}) {
  const intensity = brightness * getFlameIntensity(density);
  const alpha = intensity ** (1 / gamma);
  if (intensity >= gammaThreshold) {
    return alpha;
  }
  const fraction = intensity / gammaThreshold;
  return fraction * (alpha + (1 - fraction) * gammaThreshold ** (1 / gamma));
}

/**
 * Chooses the brightness and gamma that come closest to flam3's image of `project`.
 * @param {import('../../../project/types').Project} project
 * @param {import('./read-tone').FlameTone} flameTone
 * @returns {{brightness: number, gamma: number} | null} `null` if no sample lands in the view.
 */
export function matchTone(project, flameTone) {
  const {groups, exposure, densityScale} = measureCountDistribution(project);
  if (groups.length === 0) {
    return null;
  }
  const levels = groups.map(({count, pixelCount}) => ({
    intensity: computeAlpha({...exposure, brightness: 1, gamma: 1}, count),
    targetAlpha: getFlameAlpha(count * densityScale, flameTone),
    pixelCount,
  }));
  return fitTone(levels, LIMITS);
}
