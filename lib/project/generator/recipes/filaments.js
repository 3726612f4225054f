import {buildBend, buildMove} from './builders';

/**
 * A ring that expands through a grid of bubbles, whose rims gather it into filaments.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Plasma', 'Lightning', 'Spark', 'Web', 'Pulsar', 'Synapse'],
  minMetrics: {detail: 0.13},
  sampleFields({sampleAngle, sampleNumber}) {
    const core = buildMove({
      angle: sampleAngle(),
      colorIndex: 1,
      colorSpeed: 0.85,
      bends: [
        buildBend('julian', sampleNumber(0.45, 0.65), {power: 5, dist: -1}),
      ],
    });
    const expansion = buildMove({
      scale: sampleNumber(1.12, 1.22),
      angle: sampleAngle(),
      x: sampleNumber(-0.12, 0.12),
      y: sampleNumber(-0.18, 0.18),
      weight: 7,
      colorSpeed: 0.17,
      bends: [
        buildBend('bwraps', 1, {
          cellsize: sampleNumber(0.55, 0.9),
          space: sampleNumber(0, 0.2),
          gain: sampleNumber(1.7, 2.4),
          inner_twist: sampleNumber(-2, 2),
        }),
      ],
    });
    return {moves: [core, expansion], camera: {zoom: 0.95}};
  },
};
