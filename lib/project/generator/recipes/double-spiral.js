import {createSimilarity} from '../../../math/affine';
import {TAU} from '../../../math/scalar';
import {buildBend, buildLens, buildMove} from './builders';

/**
 * An unbounded spiral whose two poles a Möbius Lens brings into view.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Scroll', 'Paisley', 'Arabesque', 'Volute', 'Serpent', 'Current'],
  sampleFields({
    sampleAngle,
    sampleInteger,
    pickRandomItem,
    sampleNumber,
    sampleSign,
  }) {
    const armCount = sampleInteger(2, 5);
    const rotation = buildMove({
      scale: sampleNumber(0.88, 0.94),
      angle:
        TAU / armCount + (sampleSign() * sampleNumber(0.4, 0.7)) / armCount,
      weight: 10,
      colorSpeed: 0.04,
    });
    const motif = buildMove({
      scale: sampleNumber(0.5, 2),
      angle: sampleAngle(),
      weight: 0.4,
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [buildBend(pickRandomItem(['bubble', 'hemisphere']))],
      post: createSimilarity({scale: sampleNumber(1.8, 2.6), x: 7}),
    });
    return {
      moves: [rotation, motif],
      lens: buildLens({
        bend: buildBend('mobius', 1, {re_b: -1, re_c: 1, im_c: 0}),
        post: createSimilarity({angle: sampleAngle()}),
      }),
      camera: {zoom: 0.45},
    };
  },
};
