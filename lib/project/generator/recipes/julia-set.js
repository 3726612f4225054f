import {buildBend, buildMove} from './builders';

/**
 * The inverse iteration of a Julia set, with a rounded copy of the picture inside it.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Coral', 'Lichen', 'Reef', 'Wreath', 'Hydra', 'Archipelago'],
  drawFields({drawAngle, drawInteger, drawItem, drawNumber}) {
    const power = drawInteger(2, 6);
    const root = buildMove({
      angle: drawAngle(),
      x: drawNumber(0.45, 0.8),
      weight: drawNumber(5, 9),
      colorSpeed: 0.18,
      bends: [
        buildBend('julian', 1, {power, dist: power * drawNumber(0.35, 0.5)}),
      ],
    });
    const core = buildMove({
      scale: drawNumber(1, 2),
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [
        buildBend(
          drawItem(['bubble', 'hemisphere', 'disc', 'scry']),
          drawNumber(0.4, 0.65),
        ),
      ],
    });
    return {moves: [root, core]};
  },
};
