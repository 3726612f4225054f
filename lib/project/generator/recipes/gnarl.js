import {TAU} from '../../../math/scalar';
import {buildMove, buildWaveBend} from './builders';

/**
 * A rippled, slowly contracting rotation that stretches a distant copy of the image into fibers.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Tempest', 'Burl', 'Eddy', 'Nova', 'Torrent', 'Cyclone'],
  minMetrics: {coverage: 0.68},
  sampleFields({sampleAngle, sampleNumber, sampleSign}) {
    const copy = buildMove({
      scale: sampleNumber(0.15, 0.3),
      angle: sampleAngle(),
      x: 2.7,
      weight: 0.22,
      colorIndex: 1,
      colorSpeed: 0.9,
    });
    const slope = sampleNumber(0.3, 0.6);
    const flow = buildMove({
      scale: sampleNumber(0.968, 0.985),
      angle: TAU / sampleNumber(4.5, 8),
      x: sampleNumber(-0.3, 0.3),
      y: sampleNumber(-0.3, 0.3),
      weight: 10,
      colorSpeed: 0.025,
      bends: [
        buildWaveBend(
          sampleNumber(4, 9),
          sampleSign() * slope,
          sampleSign() * slope,
        ),
      ],
    });
    return {moves: [flow, copy], camera: {zoom: 1}};
  },
};
