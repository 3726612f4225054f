import {TAU} from '../../../math/scalar';
import {buildBend, buildMove} from './builders';

const MOTIF_BEND_TYPES = [
  'linear',
  'spherical',
  'swirl',
  'curl',
  'escher',
  'eyefish',
  'heart',
];

/**
 * A slowly contracting rotation that repeats a small offset Move along spiral arms.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Spiral', 'Nautilus', 'Galaxy', 'Whirl', 'Fiddlehead', 'Ammonite'],
  minMetrics: {detail: 0.13, colorSpread: 0.12},
  isSubtractiveAllowed: true,
  sampleFields({sampleAngle, pickRandomItem, sampleNumber, sampleSign}) {
    const armCount = pickRandomItem([3, 5, 6, 7]);
    const rotation = buildMove({
      scale: sampleNumber(0.95, 0.975),
      angle:
        TAU / armCount + (sampleSign() * sampleNumber(0.25, 0.6)) / armCount,
      weight: 10,
      colorSpeed: 0.05,
    });
    const motif = buildMove({
      scale: sampleNumber(0.24, 0.33),
      angle: sampleAngle(),
      x: 1,
      weight: sampleNumber(0.6, 0.9),
      colorIndex: 1,
      colorSpeed: 0.6,
      bends: [buildBend(pickRandomItem(MOTIF_BEND_TYPES))],
    });
    return {moves: [rotation, motif], camera: {zoom: 2}};
  },
};
