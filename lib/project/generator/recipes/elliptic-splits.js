import {TAU} from '../../../engine/math';
import {buildBend, buildLens, buildMove} from './builders';

/**
 * An elliptic Move and a splits Move turned by 90°, wrapped around the origin by the Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Lace', 'Plumage', 'Tapestry', 'Brocade', 'Arcade', 'Crest'],
  drawFields({drawInteger, drawItem, drawNumber}) {
    const arch = buildMove({
      scale: drawNumber(0.9, 1.6),
      angle: drawItem([0, TAU / 4]),
      y: drawNumber(-0.3, 0.3),
      weight: drawNumber(1, 1.6),
      colorSpeed: 0.3,
      bends: [buildBend('elliptic')],
    });
    const gap = buildMove({
      scale: drawNumber(0.8, 1.3),
      angle: TAU / 4,
      weight: drawNumber(1.1, 1.6),
      colorIndex: 1,
      colorSpeed: 0.4,
      bends: [buildBend('splits', 1, {x: drawNumber(0.6, 1.1)})],
    });
    const bend = drawItem([
      buildBend('julia'),
      buildBend('spherical'),
      buildBend('julian', 1, {
        power: drawInteger(3, 5),
        dist: drawItem([-1.5, 1.5]),
      }),
      buildBend('hemisphere'),
    ]);
    return {moves: [arch, gap], lens: buildLens({bend})};
  },
};
