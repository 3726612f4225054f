import {createSimilarity} from '../../../engine/affine';
import {TAU} from '../../../engine/math';
import {buildBend, buildCircleBends, buildMove} from './builders';

/**
 * A circle repeated by a slowly contracting, slightly distorted rotation.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Silk', 'Veil', 'Ribbon', 'Gossamer', 'Ripple', 'Thread'],
  drawFields({drawInteger, drawNumber, drawSign}) {
    const armCount = drawInteger(1, 6);
    const flow = buildMove({
      scale: drawNumber(0.97, 0.99),
      angle: TAU / armCount + (drawSign() * drawNumber(0.06, 0.2)) / armCount,
      weight: 10,
      colorSpeed: 0.03,
      bends: [
        buildBend('waves2', 1, {
          scalex: drawNumber(-0.03, 0.03),
          scaley: drawNumber(-0.03, 0.03),
          freqx: drawNumber(2, 7),
          freqy: drawNumber(2, 7),
        }),
      ],
    });
    const circle = buildMove({
      weight: 0.3,
      colorIndex: 1,
      colorSpeed: 1,
      bends: buildCircleBends(drawNumber(0.25, 0.6)),
      post: createSimilarity({x: drawNumber(0.5, 0.9)}),
    });
    return {moves: [flow, circle]};
  },
};
