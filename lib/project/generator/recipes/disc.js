import {buildBend, buildMove} from './builders';

/**
 * A dominant disc Move that winds a ring into nested fans.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Sun', 'Corona', 'Vortex', 'Eddy', 'Conch', 'Tempest'],
  sampleFields({sampleAngle, sampleNumber}) {
    const winding = buildMove({
      scale: sampleNumber(0.7, 1.3),
      angle: sampleAngle(),
      x: sampleNumber(-0.4, 0.4),
      y: sampleNumber(-0.4, 0.4),
      weight: sampleNumber(4, 8),
      colorSpeed: 0.2,
      bends: [buildBend('disc')],
    });
    const ring = buildMove({
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [
        buildBend('julian', sampleNumber(0.8, 1.1), {power: 12, dist: -1}),
      ],
    });
    return {moves: [winding, ring]};
  },
};
