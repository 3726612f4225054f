import {TAU} from '../../../math/scalar';
import {buildMove, TWO_POLE_LENS} from './builders';

/**
 * A spiral of spirals whose two poles the Lens brings into view.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Scroll', 'Paisley', 'Arabesque', 'Stardust', 'Seahorse', 'Twins'],
  minMetrics: {coverage: 0.48},
  sampleFields({pickRandomItem, sampleAngle, sampleNumber, sampleSign}) {
    const armCount = pickRandomItem([2, 3, 5]);
    const rotation = buildMove({
      scale: sampleNumber(0.925, 0.95),
      angle: (TAU + sampleSign() * sampleNumber(0.4, 0.7)) / armCount,
      weight: 10,
      colorSpeed: 0.025,
    });
    const copy = buildMove({
      scale: sampleNumber(0.33, 0.42),
      angle: sampleAngle(),
      x: 12,
      weight: 0.35,
      colorIndex: 1,
      colorSpeed: 0.6,
    });
    return {
      moves: [rotation, copy],
      lens: TWO_POLE_LENS,
      camera: {zoom: 1.1, rotation: sampleSign() * sampleNumber(70, 110)},
    };
  },
};
