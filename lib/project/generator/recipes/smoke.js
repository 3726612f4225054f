import {buildLens, buildLineMove, buildMove, buildWaveBend} from './builders';

/**
 * A line that a slow flow of vortices sweeps into a sheet, which the Lens folds.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Smoke', 'Veil', 'Silk', 'Phantom', 'Wisp', 'Incense'],
  minMetrics: {coverage: 0.48},
  isSubtractiveAllowed: true,
  sampleFields({sampleInteger, sampleNumber}) {
    const line = buildLineMove({
      x: sampleNumber(-0.4, 0.4),
      angle: sampleNumber(-0.4, 0.4),
      width: sampleNumber(0.005, 0.03),
      weight: 0.22,
    });
    const slope = sampleNumber(0.08, 0.14);
    const flow = buildMove({
      scale: sampleNumber(0.995, 1.002),
      angle: sampleNumber(-0.015, 0.015),
      x: sampleNumber(-0.01, 0.01),
      y: sampleNumber(-0.015, 0.015),
      weight: 10,
      colorSpeed: 0.02,
      bends: [buildWaveBend(sampleNumber(2.5, 4), slope, -slope)],
    });
    const fold = buildWaveBend(
      sampleNumber(2.2, 3.2),
      sampleNumber(0.8, 1.3),
      sampleNumber(0.8, 1.4),
    );
    const phase = sampleNumber(-0.7, 0.7);
    return {
      moves: [line, flow],
      lens: buildLens({y: phase, bend: fold}),
      symmetry: sampleInteger(1, 2),
      camera: {cy: phase, zoom: 1},
    };
  },
};
