import {IDENTITY_AFFINE} from '../../../math/affine';
import {buildBend, buildMove, PRE_BLUR_BEND} from './builders';

/**
 * Two branching copies of the image on top of a filled rectangle.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Tree', 'Willow', 'Bonsai', 'Oak', 'Acacia', 'Arbor'],
  sampleFields({sampleNumber}) {
    const branches = [-1, 1].map((side) =>
      buildMove({
        scale: sampleNumber(0.64, 0.76),
        angle: side * sampleNumber(0.28, 0.7),
        y: -sampleNumber(0.4, 0.5),
        weight: 3,
        colorIndex: sampleNumber(0.8, 1),
        colorSpeed: 0.13,
      }),
    );
    const trunk = buildMove({
      scale: 3,
      weight: 0.5,
      colorSpeed: 1,
      bends: [PRE_BLUR_BEND, buildBend('sinusoidal')],
      post: {
        ...IDENTITY_AFFINE,
        a: sampleNumber(0.018, 0.032),
        e: 0.25,
        f: -0.25,
      },
    });
    return {moves: [...branches, trunk]};
  },
};
