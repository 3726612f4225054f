import {TAU} from '../../../engine/math';
import {buildBend, buildLens, buildMove} from './builders';

/**
 * A square tiling with a motif in its central cell, projected onto a sphere by the Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Globe', 'Orb', 'Planet', 'Bauble', 'Sphere', 'Moon'],
  drawFields({drawAngle, drawItem, drawNumber}) {
    const translations = [
      [2, 0],
      [-2, 0],
      [0, 2],
      [0, -2],
    ].map(([x, y]) => buildMove({x, y, colorSpeed: 0.2}));
    const motif = buildMove({
      scale: drawNumber(0.3, 1),
      angle: drawItem([0, TAU / 8]),
      weight: 1.2,
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [
        buildBend(
          drawItem([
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
        scale: drawNumber(0.3, 0.5),
        angle: drawAngle(),
        x: drawNumber(-0.3, 0.3),
        y: -0.2,
        bend: buildBend('hemisphere'),
      }),
    };
  },
};
