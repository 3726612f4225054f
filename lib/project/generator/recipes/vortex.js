import {createSimilarity} from '../../../engine/affine';
import {TAU} from '../../../engine/math';
import {buildBend, buildMove} from './builders';

/**
 * A dense spiral of rounded copies of itself, cropped so that it fills the view.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Tunnel', 'Abyss', 'Well', 'Cascade', 'Garden', 'Whirlpool'],
  drawFields({drawAngle, drawInteger, drawItem, drawNumber}) {
    const armCount = drawInteger(3, 8);
    const scale = drawNumber(0.965, 0.98);
    const rotation = buildMove({
      scale,
      angle: TAU / (armCount + drawNumber(0.25, 0.75)),
      weight: 10,
      colorIndex: 1,
      colorSpeed: 0.03,
    });
    // At this radius, the copies of the motif nearly cover the plane.
    const radius = drawNumber(1.1, 1.35) * Math.sqrt(1 - scale);
    const motif = buildMove({
      scale: drawNumber(1.2, 2.5),
      angle: drawAngle(),
      weight: 0.35,
      colorSpeed: 0.95,
      bends: [
        buildBend(
          drawItem([
            'bubble',
            'hemisphere',
            'disc',
            'diamond',
            'scry',
            'sinusoidal',
          ]),
          radius,
        ),
      ],
      post: createSimilarity({x: 1}),
    });
    return {moves: [rotation, motif], camera: {zoom: 1.3}};
  },
};
