import {buildBend, buildMove} from './builders';

/**
 * A large ring that an off-center lazysusan Move twists into nested layers.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Rose', 'Peony', 'Whirlpool', 'Nest', 'Maelstrom', 'Camellia'],
  minMetrics: {coverage: 0.7, detail: 0.07, visibleFraction: 0.55},
  sampleFields({sampleAngle, sampleInteger, sampleNumber}) {
    const twist = buildMove({
      scale: sampleNumber(0.86, 0.92),
      angle: sampleNumber(1, 5.3),
      x: sampleNumber(0.2, 0.5),
      weight: 8,
      colorSpeed: 0.1,
      bends: [
        buildBend('lazysusan', 1, {
          spin: sampleNumber(-3, 3),
          twist: sampleNumber(-0.5, 0.5),
          space: 0,
        }),
      ],
    });
    const ring = buildMove({
      angle: sampleAngle(),
      colorIndex: 1,
      colorSpeed: 0.8,
      bends: [
        buildBend('julian', sampleNumber(1.8, 2), {
          power: sampleInteger(8, 12),
          dist: -1,
        }),
      ],
    });
    return {moves: [ring, twist], camera: {zoom: 1.1}};
  },
};
