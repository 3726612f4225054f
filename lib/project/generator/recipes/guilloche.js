import {createSimilarity} from '../../../math/affine';
import {TAU} from '../../../math/scalar';
import {buildBend, buildCircleBends, buildMove} from './builders';

/**
 * A circle repeated by a slowly contracting, slightly distorted rotation.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Silk', 'Veil', 'Ribbon', 'Gossamer', 'Ripple', 'Thread'],
  sampleFields({sampleInteger, sampleNumber, sampleSign}) {
    const armCount = sampleInteger(1, 6);
    const flow = buildMove({
      scale: sampleNumber(0.97, 0.99),
      angle:
        TAU / armCount + (sampleSign() * sampleNumber(0.06, 0.2)) / armCount,
      weight: 10,
      colorSpeed: 0.03,
      bends: [
        buildBend('waves2', 1, {
          scalex: sampleNumber(-0.03, 0.03),
          scaley: sampleNumber(-0.03, 0.03),
          freqx: sampleNumber(2, 7),
          freqy: sampleNumber(2, 7),
        }),
      ],
    });
    const circle = buildMove({
      weight: 0.3,
      colorIndex: 1,
      colorSpeed: 1,
      bends: buildCircleBends(sampleNumber(0.25, 0.6)),
      post: createSimilarity({x: sampleNumber(0.5, 0.9)}),
    });
    return {moves: [flow, circle]};
  },
};
