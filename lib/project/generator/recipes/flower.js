import {TAU} from '../../../engine/math';
import {buildBend, buildMove} from './builders';

const TIP_BEND_TYPES = ['linear', 'elliptic', 'eyefish', 'horseshoe', 'bubble'];

/**
 * A dominant elliptic Move at the origin and a small offset Move, with rotational symmetry.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Bloom', 'Dahlia', 'Lotus', 'Aster', 'Anemone', 'Corolla'],
  drawFields({drawInteger, drawItem, drawNumber}) {
    const petal = buildMove({
      scale: drawNumber(0.95, 1.3),
      angle: drawItem([0, TAU / 4, drawNumber(-0.3, 0.3)]),
      weight: drawNumber(2, 4),
      colorSpeed: 0.25,
      bends: [buildBend('elliptic', drawNumber(1, 1.3))],
    });
    const tip = buildMove({
      scale: drawNumber(0.13, 0.28),
      x: drawNumber(0.9, 1.3),
      weight: drawNumber(0.5, 1),
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [buildBend(drawItem(TIP_BEND_TYPES), drawNumber(0.8, 1))],
    });
    return {moves: [petal, tip], symmetry: drawInteger(5, 8)};
  },
};
