import {buildBend, buildLens, buildMove, PRE_BLUR_BEND} from './builders';

/**
 * An inverting julian Move that scatters copies of two rings and their central sphere.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Orbit', 'Medallion', 'Clockwork', 'Astrolabe', 'Relic', 'Amulet'],
  sampleFields({
    pickRandomItem,
    sampleAngle,
    sampleBoolean,
    sampleInteger,
    sampleNumber,
  }) {
    const inversion = buildMove({
      scale: sampleNumber(0.6, 0.95),
      angle: sampleAngle(),
      x: sampleNumber(0.2, 0.45),
      weight: 6,
      colorSpeed: 0.3,
      bends: [
        buildBend('julian', 1, {power: pickRandomItem([2, 2, 3, 4]), dist: -1}),
      ],
    });
    const outerRing = buildMove({
      angle: sampleAngle(),
      x: sampleNumber(0, 0.15),
      colorIndex: 1,
      colorSpeed: 0.8,
      bends: [
        buildBend('julian', sampleNumber(0.4, 0.55), {
          power: sampleInteger(8, 12),
          dist: -1,
        }),
      ],
    });
    const innerRing = buildMove({
      angle: sampleAngle(),
      weight: 0.8,
      colorIndex: 0.6,
      colorSpeed: 0.8,
      bends: [
        buildBend('juliascope', sampleNumber(0.2, 0.33), {
          power: 2 * sampleInteger(3, 6),
          dist: -1,
        }),
      ],
    });
    const sphere = buildMove({
      weight: 0.25,
      colorIndex: 0.85,
      colorSpeed: 0.9,
      bends: [PRE_BLUR_BEND, buildBend('bubble', sampleNumber(0.1, 0.16))],
    });
    const power = sampleInteger(3, 6);
    const lens = buildLens({
      angle: sampleAngle(),
      x: sampleNumber(0.1, 0.3),
      bend: buildBend('julian', 1.3, {power, dist: power / 2}),
    });
    return {
      moves: [inversion, outerRing, innerRing, sphere],
      lens: sampleBoolean() ? lens : null,
      camera: {zoom: sampleNumber(0.85, 1.05), rotation: 90},
    };
  },
};
