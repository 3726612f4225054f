import {TAU} from '../../../math/scalar';
import {buildBend, buildLens, buildMove} from './builders';

/**
 * A square tiling with a motif in its central cell, projected onto a sphere by the Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Globe', 'Orb', 'Planet', 'Bauble', 'Sphere', 'Moon'],
  sampleFields({sampleAngle, pickRandomItem, sampleNumber}) {
    const translations = [
      [2, 0],
      [-2, 0],
      [0, 2],
      [0, -2],
    ].map(([x, y]) => buildMove({x, y, colorSpeed: 0.2}));
    const motif = buildMove({
      scale: sampleNumber(0.3, 1),
      angle: pickRandomItem([0, TAU / 8]),
      weight: 1.2,
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [
        buildBend(
          pickRandomItem([
            'bubble',
            'hemisphere',
            'diamond',
            'edisc',
            'scry',
            'spherical',
          ]),
        ),
      ],
    });
    return {
      moves: [...translations, motif],
      lens: buildLens({
        scale: sampleNumber(0.3, 0.5),
        angle: sampleAngle(),
        x: sampleNumber(-0.3, 0.3),
        y: -0.2,
        bend: buildBend('hemisphere'),
      }),
    };
  },
};
