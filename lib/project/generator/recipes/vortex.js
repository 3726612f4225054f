import {createSimilarity} from '../../../math/affine';
import {TAU} from '../../../math/scalar';
import {buildBend, buildMove} from './builders';

/**
 * A dense spiral of rounded copies of itself, cropped so that it fills the view.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Tunnel', 'Abyss', 'Well', 'Cascade', 'Garden', 'Whirlpool'],
  sampleFields({sampleAngle, sampleInteger, pickRandomItem, sampleNumber}) {
    const armCount = sampleInteger(3, 8);
    const scale = sampleNumber(0.965, 0.98);
    const rotation = buildMove({
      scale,
      angle: TAU / (armCount + sampleNumber(0.25, 0.75)),
      weight: 10,
      colorIndex: 1,
      colorSpeed: 0.03,
    });
    // At this radius, the copies of the motif nearly cover the plane.
    const radius = sampleNumber(1.1, 1.35) * Math.sqrt(1 - scale);
    const motif = buildMove({
      scale: sampleNumber(1.2, 2.5),
      angle: sampleAngle(),
      weight: 0.35,
      colorSpeed: 0.95,
      bends: [
        buildBend(
          pickRandomItem([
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
