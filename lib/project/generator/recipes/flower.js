import {TAU} from '../../../math/scalar';
import {buildBend, buildMove} from './builders';

const TIP_BEND_TYPES = ['linear', 'elliptic', 'eyefish', 'horseshoe', 'bubble'];

/**
 * A dominant elliptic Move at the origin and a small offset Move, with rotational symmetry.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Bloom', 'Dahlia', 'Lotus', 'Aster', 'Anemone', 'Corolla'],
  sampleFields({sampleInteger, pickRandomItem, sampleNumber}) {
    const petal = buildMove({
      scale: sampleNumber(0.95, 1.3),
      angle: pickRandomItem([0, TAU / 4, sampleNumber(-0.3, 0.3)]),
      weight: sampleNumber(2, 4),
      colorSpeed: 0.25,
      bends: [buildBend('elliptic', sampleNumber(1, 1.3))],
    });
    const tip = buildMove({
      scale: sampleNumber(0.13, 0.28),
      x: sampleNumber(0.9, 1.3),
      weight: sampleNumber(0.5, 1),
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [buildBend(pickRandomItem(TIP_BEND_TYPES), sampleNumber(0.8, 1))],
    });
    return {moves: [petal, tip], symmetry: sampleInteger(5, 8)};
  },
};
