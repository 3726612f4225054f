import {buildBend, buildLens, buildMove} from './builders';

const BEND_TYPES = [
  'linear',
  'spherical',
  'swirl',
  'curl',
  'escher',
  'eyefish',
  'horseshoe',
  'bubble',
  'sinusoidal',
  'handkerchief',
];

/**
 * Contracting Moves with arbitrary bends, mirrored around the origin by a juliascope Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Kaleidoscope', 'Talisman', 'Sigil', 'Diadem', 'Compass', 'Star'],
  sampleFields({sampleAngle, sampleInteger, pickRandomItem, sampleNumber}) {
    const moves = [0, 0.5, 1].map((colorIndex) =>
      buildMove({
        scale: sampleNumber(0.45, 0.75),
        angle: sampleAngle(),
        x: sampleNumber(-0.8, 0.8),
        y: sampleNumber(-0.8, 0.8),
        colorIndex,
        bends: [
          buildBend('linear', 0.7),
          buildBend(pickRandomItem(BEND_TYPES), 0.3),
        ],
      }),
    );
    const power = 2 * sampleInteger(3, 6);
    return {
      moves,
      lens: buildLens({
        bend: buildBend('juliascope', 1, {power, dist: power / 3}),
      }),
    };
  },
};
