import {buildBend, buildLens, buildMove} from './builders';

const BEND_TYPES = [
  'spherical',
  'swirl',
  'handkerchief',
  'heart',
  'ex',
  'spiral',
  'polar',
  'horseshoe',
  'diamond',
  'disc',
];

/**
 * Three overlapping Moves with strong bends, mirrored by a juliascope Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Spirit', 'Genie', 'Oracle', 'Phantom', 'Idol', 'Incense'],
  drawFields({drawAngle, drawItem, drawNumber}) {
    const moves = [drawNumber(2, 5), 1, 1].map((weight, index) =>
      buildMove({
        scale: drawNumber(0.5, 1),
        angle: drawAngle(),
        x: drawNumber(-0.8, 0.8),
        y: drawNumber(-0.8, 0.8),
        weight,
        colorIndex: index / 2,
        colorSpeed: 0.6,
        bends: [buildBend(drawItem(BEND_TYPES), drawNumber(0.7, 1))],
      }),
    );
    const power = drawItem([2, 2, 6]);
    const bend = buildBend('juliascope', 1, {
      power,
      dist: power * drawNumber(0.5, 0.66),
    });
    return {moves, lens: buildLens({bend})};
  },
};
