import {buildBend, buildMove} from './builders';

/**
 * An inverting julian Move that scatters copies of a ring and its central bead.
 * @type {import('.').Recipe}
 */
export default {
  nouns: [
    'Orrery',
    'Medallion',
    'Clockwork',
    'Astrolabe',
    'Reliquary',
    'Amulet',
  ],
  sampleFields({sampleAngle, sampleInteger, pickRandomItem, sampleNumber}) {
    const ringRadius = sampleNumber(0.3, 0.45);
    const scale = sampleNumber(0.6, 1.1);
    const scatter = buildMove({
      scale,
      angle: sampleAngle(),
      x: sampleNumber(0.2, 0.5),
      weight: sampleNumber(4, 6),
      colorSpeed: 0.25,
      bends: [
        buildBend('julian', 1, {
          power: pickRandomItem([2, 2, 3, 3, 4, 5]),
          dist: -1,
        }),
      ],
    });
    const ring = buildMove({
      colorIndex: 1,
      colorSpeed: 0.8,
      bends: [
        buildBend(pickRandomItem(['julian', 'juliascope']), ringRadius, {
          power: 2 * sampleInteger(3, 6),
          dist: -1,
        }),
      ],
    });
    const bead = buildMove({
      weight: 0.35,
      colorIndex: 0.7,
      colorSpeed: 0.9,
      bends: [buildBend('blur', ringRadius * sampleNumber(0.3, 0.5))],
    });
    return {
      moves: [scatter, ring, bead],
      camera: {zoom: sampleNumber(0.55, 0.68), rotation: 90},
    };
  },
};
