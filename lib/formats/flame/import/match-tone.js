import {measureExposure} from '../../../engine/exposure';
import {sampleHistogram} from '../../../engine/frame-render';
import {readPixelSums} from '../../../engine/histogram';
import {clampToRange, roundToDecimals} from '../../../engine/math';
import {LIMITS} from '../../../project/limits';
import {getFlameIntensity} from '../flam3-model';

const SAMPLE_COUNT = 16384;
const IMAGE_SIZE = 64;
const GAMMA_STEP = 0.1;

/** An alpha that saturates all but the darkest colors. */
const MAX_ALPHA = 10;

/** Errors in alphas well above this count in proportion to the alpha, as the eye sees them. */
const ALPHA_ERROR_FLOOR = 0.5;

const GAMMA_CANDIDATES = Array.from(
  {length: Math.round((LIMITS.gamma.max - LIMITS.gamma.min) / GAMMA_STEP) + 1},
  (_, index) => roundToDecimals(LIMITS.gamma.min + index * GAMMA_STEP, 1),
);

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

/** Groups the lit pixels of `histogram` by the octave of their count. */
function groupPixelCounts(histogram) {
  const octaves = [];
  for (let pixelIndex = 0; pixelIndex < IMAGE_SIZE ** 2; pixelIndex++) {
    const {count} = readPixelSums(histogram.levels, pixelIndex);
    if (count > 0) {
      const octaveIndex = Math.floor(Math.log2(count));
      octaves[octaveIndex] ??= {countSum: 0, pixelCount: 0};
      octaves[octaveIndex].countSum += count;
      octaves[octaveIndex].pixelCount++;
    }
  }
  return octaves.filter(Boolean).map(({countSum, pixelCount}) => ({
    count: countSum / pixelCount,
    pixelCount,
  }));
}

/** Solves for the brightness with the least squared error at `gamma`. */
function fitBrightness(levels, gamma) {
  const sumLevels = (getTerm) =>
    levels.reduce(
      (sum, {intensity, targetAlpha, weight}) =>
        sum + weight * getTerm(intensity ** (1 / gamma), targetAlpha),
      0,
    );
  const idealGain =
    sumLevels((alpha, target) => alpha * target) /
    sumLevels((alpha) => alpha ** 2);
  const brightness = roundToDecimals(
    clampToRange(idealGain ** gamma, LIMITS.brightness),
    2,
  );
  const gain = brightness ** (1 / gamma);
  return {
    brightness,
    gamma,
    error: sumLevels((alpha, target) => (gain * alpha - target) ** 2),
  };
}

/**
 * Chooses the brightness and gamma that come closest to flam3's alpha at the densities that
 * `project` has. They come from a short render, because only our tone mapping divides by the peak.
 * @param {import('../../../project/types').Project} project
 * @param {import('./read-tone').FlameTone} flameTone
 * @returns {{brightness: number, gamma: number} | null} `null` if no sample lands in the view.
 */
export function matchTone(project, flameTone) {
  const {histogram} = sampleHistogram(project, {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    sampleCount: SAMPLE_COUNT,
  });
  if (histogram.recordCount === 0) {
    return null;
  }
  const {countScale, maxCount} = measureExposure(histogram);
  const pixelArea = (2 / (project.camera.zoom * IMAGE_SIZE)) ** 2;
  const levels = groupPixelCounts(histogram).map(({count, pixelCount}) => {
    const density = count / (histogram.sampleCount * pixelArea);
    const targetAlpha = Math.min(MAX_ALPHA, getFlameAlpha(density, flameTone));
    return {
      intensity: Math.log1p(count * countScale) / Math.log1p(maxCount),
      targetAlpha,
      weight: pixelCount / (ALPHA_ERROR_FLOOR + targetAlpha) ** 2,
    };
  });
  const {brightness, gamma} = GAMMA_CANDIDATES.map((candidate) =>
    fitBrightness(levels, candidate),
  ).reduce((best, fit) => (fit.error < best.error ? fit : best));
  return {brightness, gamma};
}
