import {TAU} from '../../../math/scalar';
import {buildBend, buildMove} from './builders';

const MOTIF_BEND_TYPES = [
  'linear',
  'spherical',
  'swirl',
  'curl',
  'escher',
  'julia',
  'eyefish',
  'heart',
  'disc',
  'polar2',
];

/**
 * A slowly contracting rotation that repeats a small offset Move along spiral arms.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Spiral', 'Nautilus', 'Galaxy', 'Whirl', 'Pinwheel', 'Ammonite'],
  sampleFields({
    sampleAngle,
    sampleInteger,
    pickRandomItem,
    sampleNumber,
    sampleSign,
  }) {
    const armCount = sampleInteger(2, 9);
    const rotation = buildMove({
      scale: sampleNumber(0.93, 0.98),
      angle:
        TAU / armCount + (sampleSign() * sampleNumber(0.1, 0.5)) / armCount,
      weight: sampleNumber(7, 10),
      colorSpeed: 0.06,
    });
    const motif = buildMove({
      scale: sampleNumber(0.18, 0.34),
      angle: sampleAngle(),
      x: sampleNumber(0.8, 1.2),
      weight: sampleNumber(0.6, 1),
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [buildBend(pickRandomItem(MOTIF_BEND_TYPES))],
    });
    return {moves: [rotation, motif]};
  },
};
