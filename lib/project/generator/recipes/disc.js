import {buildBend, buildLens, buildMove} from './builders';

/**
 * A dominant disc Move that winds a ring into nested fans, repeated around the origin by the Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Sun', 'Corona', 'Pinwheel', 'Fan', 'Conch', 'Phoenix'],
  isSubtractiveAllowed: true,
  sampleFields({sampleAngle, sampleInteger, sampleNumber}) {
    const winding = buildMove({
      scale: sampleNumber(0.8, 1.3),
      angle: sampleAngle(),
      x: sampleNumber(-0.3, 0.3),
      y: sampleNumber(-0.3, 0.3),
      weight: sampleNumber(4, 7),
      colorSpeed: 0.25,
      bends: [buildBend('disc')],
    });
    const ring = buildMove({
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [
        buildBend('julian', sampleNumber(0.8, 1.1), {
          power: 12,
          dist: -sampleNumber(0.3, 0.8),
        }),
      ],
    });
    const power = sampleInteger(2, 5);
    return {
      moves: [winding, ring],
      lens: buildLens({
        bend: buildBend('julian', 1, {power, dist: 0.8 * power}),
      }),
      camera: {zoom: 2.2},
    };
  },
};
