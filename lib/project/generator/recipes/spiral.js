import {TAU} from '../../../engine/math';
import {buildBend, buildMove} from './builders';

const MOTIF_BEND_TYPES = [
  'linear',
  'spherical',
  'swirl',
  'curl',
  'escher',
  'julia',
  'eyefish',
  'heart',
  'disc',
  'polar2',
];

/**
 * A slowly contracting rotation that repeats a small offset Move along spiral arms.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Spiral', 'Nautilus', 'Galaxy', 'Whirl', 'Pinwheel', 'Ammonite'],
  drawFields({drawAngle, drawInteger, drawItem, drawNumber, drawSign}) {
    const armCount = drawInteger(2, 9);
    const rotation = buildMove({
      scale: drawNumber(0.93, 0.98),
      angle: TAU / armCount + (drawSign() * drawNumber(0.1, 0.5)) / armCount,
      weight: drawNumber(7, 10),
      colorSpeed: 0.06,
    });
    const motif = buildMove({
      scale: drawNumber(0.18, 0.34),
      angle: drawAngle(),
      x: drawNumber(0.8, 1.2),
      weight: drawNumber(0.6, 1),
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [buildBend(drawItem(MOTIF_BEND_TYPES))],
    });
    return {moves: [rotation, motif]};
  },
};
