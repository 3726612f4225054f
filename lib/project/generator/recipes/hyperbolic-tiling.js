import {buildBend, buildMove} from './builders';

/**
 * A regular tiling of the Poincaré disc, with a copy of the whole disc in the central tile.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Rosette', 'Mandala', 'Cupola', 'Mosaic', 'Oculus', 'Halo'],
  sampleFields({sampleInteger, pickRandomItem, sampleNumber}) {
    const sideCount = sampleInteger(3, 8);
    // A tiling is hyperbolic when (sideCount − 2) · (vertexDegree − 2) > 4.
    const vertexDegree = Math.floor(4 / (sideCount - 2)) + sampleInteger(3, 7);
    const coshInradius =
      Math.cos(Math.PI / vertexDegree) / Math.sin(Math.PI / sideCount);
    const inradius = Math.sqrt((coshInradius - 1) / (coshInradius + 1));
    const offset = (2 * inradius) / (1 + inradius * inradius);
    const translation = buildMove({
      angle: Math.PI,
      weight: sampleNumber(2, 3.5),
      colorSpeed: 0.4,
      bends: [buildBend('mobius', 1, {re_b: offset, re_c: offset, im_c: 0})],
    });
    const motif = pickRandomItem([
      {scale: inradius},
      {scale: 2, bends: [buildBend('bubble', inradius)]},
      {
        bends: [
          buildBend('julian', inradius, {power: 2, dist: sampleNumber(1, 4)}),
        ],
      },
      {scale: sampleNumber(1, 2), bends: [buildBend('disc', inradius)]},
      {
        scale: sampleNumber(1, 2),
        bends: [buildBend('diamond', inradius * 1.2)],
      },
      {scale: 1.3, bends: [buildBend('swirl', inradius / 1.3)]},
    ]);
    return {
      moves: [
        translation,
        buildMove({...motif, colorIndex: 1, colorSpeed: 0.8}),
      ],
      symmetry: sideCount,
    };
  },
};
