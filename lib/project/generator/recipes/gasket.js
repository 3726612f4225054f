import {createSimilarity} from '../../../math/affine';
import {buildBend, buildMove} from './builders';

/**
 * Inversions in a ring of tangent circles, which repeat a round motif as a circle packing.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Pendant', 'Geode', 'Brooch', 'Locket', 'Lantern', 'Chandelier'],
  sampleFields({sampleInteger, pickRandomItem, sampleNumber}) {
    const circleCount = sampleInteger(3, 7);
    // Each circle of the ring is orthogonal to the unit circle and touches the inner circle.
    const distance = 1 / Math.cos(Math.PI / circleCount);
    const ringRadius = Math.tan(Math.PI / circleCount);
    const innerRadius = distance - ringRadius;
    const ringInversion = buildMove({
      x: -distance,
      weight: 5,
      colorSpeed: 0.2,
      bends: [buildBend('spherical')],
      post: createSimilarity({scale: ringRadius ** 2, x: distance}),
    });
    const innerInversion = buildMove({
      weight: 2.5,
      colorIndex: 0.5,
      colorSpeed: 0.2,
      bends: [buildBend('spherical', innerRadius ** 2)],
    });
    const gapRadius = (1 - innerRadius ** 2) / 2;
    const motif = buildMove({
      scale: sampleNumber(1.2, 2),
      weight: 1.2,
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [
        buildBend(
          pickRandomItem(['bubble', 'disc', 'scry', 'diamond']),
          gapRadius,
        ),
      ],
      post: createSimilarity({
        angle: Math.PI / circleCount,
        x: (1 - gapRadius) / distance,
        y: ((1 - gapRadius) * ringRadius) / distance,
      }),
    });
    return {
      moves: [ringInversion, innerInversion, motif],
      symmetry: circleCount,
    };
  },
};
