import {TAU} from '../../../math/scalar';
import {buildLineMove, buildMove, buildWaveBend} from './builders';

/**
 * A hidden line that a rippled rotation winds into tendrils.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Tendrils', 'Anemone', 'Medusa', 'Tangle', 'Marbling', 'Kelp'],
  minMetrics: {coverage: 0.62, colorSpread: 0.12},
  isSubtractiveAllowed: true,
  sampleFields({pickRandomItem, sampleAngle, sampleNumber, sampleSign}) {
    const line = buildLineMove({
      x: sampleNumber(0, 0.7),
      angle: sampleAngle(),
      width: 0.015,
      weight: 0.5,
      opacity: 0,
    });
    const slope = sampleNumber(0.22, 0.45);
    const flow = buildMove({
      scale: sampleNumber(0.99, 1.005),
      angle: TAU / pickRandomItem([3, 5, 6, 7, 8]) + sampleNumber(-0.03, 0.03),
      x: sampleNumber(-0.3, 0.3),
      y: sampleNumber(-0.3, 0.3),
      weight: 10,
      colorSpeed: 0.06,
      bends: [
        buildWaveBend(
          sampleNumber(4, 8),
          sampleSign() * slope,
          sampleSign() * slope,
        ),
      ],
    });
    return {moves: [line, flow], camera: {zoom: 0.95}};
  },
};
