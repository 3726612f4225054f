import {createSimilarity} from '../../../math/affine';
import {TAU} from '../../../math/scalar';
import {buildBend, buildCircleBends, buildMove} from './builders';

/**
 * A circle repeated by a slowly contracting, slightly distorted rotation.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Filigree', 'Weave', 'Ribbon', 'Gossamer', 'Ripple', 'Thread'],
  sampleFields({pickRandomItem, sampleNumber, sampleSign}) {
    const armCount = pickRandomItem([3, 5, 6]);
    const flow = buildMove({
      scale: sampleNumber(0.988, 0.994),
      angle:
        TAU / armCount + (sampleSign() * sampleNumber(0.03, 0.08)) / armCount,
      weight: 10,
      colorSpeed: 0.012,
      bends: [
        buildBend('waves2', 1, {
          scalex: sampleNumber(-0.04, 0.04),
          scaley: sampleNumber(-0.04, 0.04),
          freqx: sampleNumber(4, 9),
          freqy: sampleNumber(4, 9),
        }),
      ],
    });
    const circle = buildMove({
      weight: 0.12,
      colorIndex: 1,
      colorSpeed: 1,
      bends: buildCircleBends(sampleNumber(0.25, 0.6)),
      post: createSimilarity({x: sampleNumber(0.5, 0.9)}),
    });
    return {moves: [circle, flow], camera: {zoom: 2}};
  },
};
