import {createSimilarity} from '../../../engine/affine';
import {TAU} from '../../../engine/math';
import {buildBend, buildMove} from './builders';

/**
 * A sphere and a small copy of the picture, repeated along a spiral.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Pearls', 'Dewdrops', 'Necklace', 'Cluster', 'Berries', 'Bubbles'],
  drawFields({drawAngle, drawInteger, drawNumber, drawSign}) {
    const armCount = drawInteger(1, 7);
    const rotation = buildMove({
      scale: 1 - drawNumber(0.06, 0.1) / Math.sqrt(armCount),
      angle: TAU / armCount + (drawSign() * drawNumber(0.4, 0.6)) / armCount,
      weight: 10,
      colorSpeed: 0.06,
    });
    const radius = drawNumber(0.17, 0.27);
    const sphere = buildMove({
      scale: 0.5,
      weight: 0.45,
      colorIndex: 1,
      colorSpeed: 1,
      bends: [buildBend('pre_blur', 2), buildBend('scry', 2)],
      post: createSimilarity({scale: radius / 2, x: 1}),
    });
    const copy = buildMove({
      scale: drawNumber(0.12, 0.24),
      angle: drawAngle(),
      x: 1.2 + radius,
      weight: 0.25,
      colorIndex: 0.8,
      colorSpeed: 0.3,
    });
    return {moves: [rotation, sphere, copy]};
  },
};
