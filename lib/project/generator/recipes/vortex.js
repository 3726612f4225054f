import {createSimilarity} from '../../../math/affine';
import {buildBend, buildMove, PHYLLOTAXIS_ANGLES} from './builders';

const MOTIF_BEND_TYPES = ['bubble', 'hemisphere', 'disc', 'scry'];

/**
 * A dense spiral of rounded copies of itself, cropped so that it fills the view.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Tunnel', 'Sunflower', 'Well', 'Cascade', 'Garden', 'Urchin'],
  isSubtractiveAllowed: true,
  sampleFields({sampleAngle, pickRandomItem, sampleNumber}) {
    const contraction = sampleNumber(0.015, 0.04);
    const rotation = buildMove({
      scale: 1 - contraction,
      angle: pickRandomItem(PHYLLOTAXIS_ANGLES),
      weight: 10,
      colorIndex: 1,
      colorSpeed: 0.8 * contraction,
    });
    // At this radius, the copies of the motif nearly cover the plane.
    const radius = sampleNumber(1.3, 1.5) * Math.sqrt(contraction);
    const motif = buildMove({
      scale: sampleNumber(1.5, 3),
      angle: sampleAngle(),
      x: sampleNumber(0, 0.8),
      weight: 12 * contraction,
      colorSpeed: 0.75,
      bends: [buildBend(pickRandomItem(MOTIF_BEND_TYPES), radius)],
      post: createSimilarity({x: 1}),
    });
    return {
      moves: [rotation, motif],
      camera: {cy: sampleNumber(-0.15, 0.15), zoom: 2.4},
    };
  },
};
