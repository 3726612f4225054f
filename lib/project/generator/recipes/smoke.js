import {buildBend, buildLens, buildMove} from './builders';

const BEND_TYPES = [
  'spherical',
  'swirl',
  'handkerchief',
  'heart',
  'ex',
  'spiral',
  'polar',
  'horseshoe',
  'diamond',
  'disc',
];

/**
 * Three overlapping Moves with strong bends, mirrored by a juliascope Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Spirit', 'Genie', 'Oracle', 'Phantom', 'Idol', 'Incense'],
  sampleFields({sampleAngle, pickRandomItem, sampleNumber}) {
    const moves = [sampleNumber(2, 5), 1, 1].map((weight, index) =>
      buildMove({
        scale: sampleNumber(0.5, 1),
        angle: sampleAngle(),
        x: sampleNumber(-0.8, 0.8),
        y: sampleNumber(-0.8, 0.8),
        weight,
        colorIndex: index / 2,
        colorSpeed: 0.6,
        bends: [buildBend(pickRandomItem(BEND_TYPES), sampleNumber(0.7, 1))],
      }),
    );
    const power = pickRandomItem([2, 2, 6]);
    const bend = buildBend('juliascope', 1, {
      power,
      dist: power * sampleNumber(0.5, 0.66),
    });
    return {moves, lens: buildLens({bend})};
  },
};
