import {TAU} from '../../../math/scalar';
import {buildBend, buildLens, buildMove} from './builders';

const TRANSLATIONS = [{x: 2}, {x: -2}, {y: 2}, {y: -2}].map((offset) =>
  buildMove({...offset, colorSpeed: 0.2}),
);

/**
 * A square tiling with a motif in each cell, inverted into a rosette by the Lens.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Mosaic', 'Dahlia', 'Lotus', 'Aster', 'Halo', 'Lattice'],
  minMetrics: {detail: 0.07},
  isSubtractiveAllowed: true,
  sampleFields({pickRandomItem, sampleInteger, sampleNumber}) {
    const motif = buildMove({
      scale: sampleNumber(0.3, 0.8),
      angle: pickRandomItem([0, TAU / 8]),
      weight: 0.5,
      colorIndex: 1,
      colorSpeed: 0.9,
      bends: [buildBend(pickRandomItem(['sinusoidal', 'diamond', 'bubble']))],
    });
    const power = sampleInteger(2, 4);
    const lens = buildLens({
      scale: 0.28,
      angle: pickRandomItem([0, TAU / 8]),
      bend: buildBend('julian', 1, {
        power,
        dist: -power * sampleNumber(0.6, 0.9),
      }),
    });
    return {moves: [motif, ...TRANSLATIONS], lens, camera: {zoom: 0.85}};
  },
};
