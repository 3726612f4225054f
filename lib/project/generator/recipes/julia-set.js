import {buildBend, buildMove} from './builders';

/**
 * The inverse iteration of a Julia set, with a rounded copy of the image inside it.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Coral', 'Lichen', 'Reef', 'Wreath', 'Hydra', 'Archipelago'],
  sampleFields({sampleAngle, sampleInteger, pickRandomItem, sampleNumber}) {
    const power = sampleInteger(2, 6);
    const root = buildMove({
      angle: sampleAngle(),
      x: sampleNumber(0.45, 0.8),
      weight: sampleNumber(5, 9),
      colorSpeed: 0.18,
      bends: [
        buildBend('julian', 1, {power, dist: power * sampleNumber(0.35, 0.5)}),
      ],
    });
    const core = buildMove({
      scale: sampleNumber(1, 2),
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [
        buildBend(
          pickRandomItem(['bubble', 'hemisphere', 'disc', 'scry']),
          sampleNumber(0.4, 0.65),
        ),
      ],
    });
    return {moves: [root, core]};
  },
};
