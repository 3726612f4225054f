import {TAU} from '../../../math/scalar';
import {buildBend, buildLens, buildMove} from './builders';

/**
 * An elliptic Move and a splits Move turned by 90°, wrapped around the origin by the Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Lace', 'Plumage', 'Tapestry', 'Brocade', 'Arcade', 'Crest'],
  sampleFields({sampleInteger, pickRandomItem, sampleNumber}) {
    const arch = buildMove({
      scale: sampleNumber(0.9, 1.6),
      angle: pickRandomItem([0, TAU / 4]),
      y: sampleNumber(-0.3, 0.3),
      weight: sampleNumber(1, 1.6),
      colorSpeed: 0.3,
      bends: [buildBend('elliptic')],
    });
    const gap = buildMove({
      scale: sampleNumber(0.8, 1.3),
      angle: TAU / 4,
      weight: sampleNumber(1.1, 1.6),
      colorIndex: 1,
      colorSpeed: 0.4,
      bends: [buildBend('splits', 1, {x: sampleNumber(0.6, 1.1)})],
    });
    const bend = pickRandomItem([
      buildBend('julia'),
      buildBend('spherical'),
      buildBend('julian', 1, {
        power: sampleInteger(3, 5),
        dist: pickRandomItem([-1.5, 1.5]),
      }),
      buildBend('hemisphere'),
    ]);
    return {moves: [arch, gap], lens: buildLens({bend})};
  },
};
