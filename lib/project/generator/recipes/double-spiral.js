import {createSimilarity} from '../../../math/affine';
import {
  buildBend,
  buildMove,
  PHYLLOTAXIS_ANGLES,
  TWO_POLE_LENS,
} from './builders';

/** The distance of the largest sphere from the origin. The Lens maps it next to the second pole. */
const MOTIF_DISTANCE = 14;

/**
 * A spiral of spheres whose two poles the Lens brings into view.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Bubbles', 'Pearls', 'Dewdrops', 'Foam', 'Froth', 'Current'],
  minMetrics: {colorSpread: 0.12},
  sampleFields({sampleAngle, pickRandomItem, sampleNumber, sampleSign}) {
    const contraction = sampleNumber(0.03, 0.07);
    const rotation = buildMove({
      scale: 1 - contraction,
      angle: pickRandomItem(PHYLLOTAXIS_ANGLES),
      weight: 10,
      colorSpeed: 0.3 * contraction,
    });
    const radius = sampleNumber(1.25, 1.4) * Math.sqrt(contraction);
    const sphere = buildMove({
      scale: sampleNumber(0.7, 1.6),
      angle: sampleAngle(),
      x: sampleNumber(0, 0.8),
      weight: 2.5 * contraction,
      colorIndex: 1,
      colorSpeed: 0.7,
      bends: [buildBend(pickRandomItem(['bubble', 'hemisphere']), radius)],
      post: createSimilarity({scale: MOTIF_DISTANCE, x: MOTIF_DISTANCE}),
    });
    return {
      moves: [rotation, sphere],
      lens: TWO_POLE_LENS,
      camera: {zoom: 1.05, rotation: sampleSign() * sampleNumber(65, 115)},
    };
  },
};
