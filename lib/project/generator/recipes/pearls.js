import {createSimilarity} from '../../../math/affine';
import {TAU} from '../../../math/scalar';
import {buildBend, buildMove, PRE_BLUR_BEND} from './builders';

/**
 * A sphere and a small copy of the image, repeated along a spiral.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Pearls', 'Dewdrops', 'Necklace', 'Cluster', 'Berries', 'Bubbles'],
  sampleFields({sampleAngle, sampleInteger, sampleNumber, sampleSign}) {
    const armCount = sampleInteger(1, 7);
    const rotation = buildMove({
      scale: 1 - sampleNumber(0.06, 0.1) / Math.sqrt(armCount),
      angle:
        TAU / armCount + (sampleSign() * sampleNumber(0.4, 0.6)) / armCount,
      weight: 10,
      colorSpeed: 0.06,
    });
    const radius = sampleNumber(0.17, 0.27);
    const sphere = buildMove({
      scale: 0.5,
      weight: 0.45,
      colorIndex: 1,
      colorSpeed: 1,
      bends: [PRE_BLUR_BEND, buildBend('scry', 2)],
      post: createSimilarity({scale: radius / 2, x: 1}),
    });
    const copy = buildMove({
      scale: sampleNumber(0.12, 0.24),
      angle: sampleAngle(),
      x: 1.2 + radius,
      weight: 0.25,
      colorIndex: 0.8,
      colorSpeed: 0.3,
    });
    return {moves: [rotation, sphere, copy]};
  },
};
