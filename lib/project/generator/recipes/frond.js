import {buildMove} from './builders';

/**
 * A slowly contracting stem with a leaflet on each side, optionally repeated around the origin.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Fern', 'Frond', 'Fiddlehead', 'Kraken', 'Starfish', 'Vine'],
  sampleFields({pickRandomItem, sampleNumber, sampleSign}) {
    const stem = buildMove({
      scale: sampleNumber(0.84, 0.92),
      angle: sampleSign() * sampleNumber(0.05, 0.35),
      y: -0.25,
      weight: 7,
      colorIndex: 1,
      colorSpeed: 0.12,
    });
    const leaflets = [-1, 1].map((side) =>
      buildMove({
        scale: sampleNumber(0.25, 0.38),
        angle: side * sampleNumber(0.7, 1.3),
        y: -sampleNumber(0, 0.15),
        weight: 0.8,
        colorSpeed: 0.6,
      }),
    );
    return {
      moves: [stem, ...leaflets],
      symmetry: pickRandomItem([1, 2, 3, 5, 6]),
      symmetryMode: 'plotted',
    };
  },
};
