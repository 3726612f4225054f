import {
  composeAffines,
  createSimilarity,
  IDENTITY_AFFINE,
} from '../../../math/affine';
import {buildBend, buildCircleBends, buildMove} from './builders';

const FLOW_BEND_TYPES = [
  'swirl',
  'pdj',
  'disc',
  'cosine',
  'handkerchief',
  'ex',
];

/**
 * An ellipse swept along an off-center, rippled spiral, and mirrored.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Moth', 'Wings', 'Phoenix', 'Mask', 'Seraph', 'Butterfly'],
  sampleFields({pickRandomItem, sampleNumber, sampleSign}) {
    const flow = buildMove({
      scale: sampleNumber(0.965, 0.98),
      angle: sampleNumber(0.06, 0.13),
      x: sampleNumber(0, 0.03),
      y: -sampleNumber(0.01, 0.04),
      weight: 10,
      colorSpeed: 0.04,
      bends: [
        buildBend('linear'),
        buildBend(
          pickRandomItem(FLOW_BEND_TYPES),
          sampleSign() * sampleNumber(0.01, 0.025),
        ),
      ],
    });
    const length = sampleNumber(0.5, 0.8);
    const ellipse = buildMove({
      weight: 0.3,
      colorIndex: 1,
      colorSpeed: 1,
      bends: buildCircleBends(1),
      post: composeAffines(createSimilarity({angle: -sampleNumber(0.6, 1.1)}), {
        ...IDENTITY_AFFINE,
        a: length,
        e: sampleNumber(0.1, 0.3),
        c: length + sampleNumber(0, 0.2),
      }),
    });
    return {moves: [flow, ellipse], isMirrored: true, symmetryMode: 'plotted'};
  },
};
