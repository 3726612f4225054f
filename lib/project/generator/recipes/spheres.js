import {buildBend, buildMove, PRE_BLUR_BEND} from './builders';

/**
 * An inverting, twisting cpow Move that scatters copies of a glass sphere.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Moons', 'Planets', 'Marbles', 'Cluster', 'Worlds', 'Baubles'],
  minMetrics: {detail: 0.14},
  sampleFields({sampleAngle, sampleNumber}) {
    const inversion = buildMove({
      scale: sampleNumber(0.8, 1.1),
      angle: sampleAngle(),
      x: sampleNumber(0.35, 0.6),
      weight: 6,
      colorSpeed: 0.25,
      bends: [
        buildBend('cpow', 1, {
          r: -sampleNumber(1.15, 1.45),
          i: sampleNumber(0.1, 0.5),
          power: 2,
        }),
      ],
    });
    const sphere = buildMove({
      scale: sampleNumber(1, 2),
      weight: 0.8,
      colorIndex: 1,
      colorSpeed: 0.85,
      bends: [
        {...PRE_BLUR_BEND, amount: sampleNumber(0, 0.15)},
        buildBend('bubble', sampleNumber(0.3, 0.42)),
      ],
    });
    return {
      moves: [inversion, sphere],
      camera: {zoom: sampleNumber(1.05, 1.25)},
    };
  },
};
