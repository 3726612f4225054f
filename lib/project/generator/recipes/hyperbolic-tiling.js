import {TAU} from '../../../math/scalar';
import {buildBend, buildLens, buildMove} from './builders';

/** The sides of a tile and the tiles at a vertex, for tilings whose incircles leave small gaps. */
const SCHLAFLI_SYMBOLS = [
  [4, 5],
  [5, 4],
  [6, 4],
  [7, 3],
  [8, 3],
  [10, 3],
];

/** Conformal maps of the Poincaré disc onto a vertical band and onto a half-plane. */
const PROJECTIONS = [
  {
    bend: buildBend('bipolar', 2, {shift: 1}),
    camera: {zoom: 1.1, rotation: 90},
  },
  {
    bend: buildBend('mobius', 1, {re_b: 1, re_c: -1, im_c: 0}),
    camera: {cx: 1.2, zoom: 1.7, rotation: -90},
  },
];

/**
 * A regular tiling of the hyperbolic plane, with a copy of the whole plane in each tile.
 * @type {import('.').Recipe}
 */
export default {
  nouns: ['Rosette', 'Mandala', 'Cupola', 'Basilica', 'Oculus', 'Lanterns'],
  sampleFields({pickRandomItem, sampleNumber}) {
    const [sideCount, vertexDegree] = pickRandomItem(SCHLAFLI_SYMBOLS);
    const coshInradius =
      Math.cos(Math.PI / vertexDegree) / Math.sin(Math.PI / sideCount);
    const inradius = Math.sqrt((coshInradius - 1) / (coshInradius + 1));
    const motif = buildMove({
      colorIndex: 1,
      colorSpeed: 0.7,
      ...pickRandomItem([
        {scale: sampleNumber(1.2, 2), bends: [buildBend('bubble', inradius)]},
        {
          bends: [
            buildBend('julian', inradius, {power: 2, dist: sampleNumber(2, 4)}),
          ],
        },
        {bends: [buildBend('swirl', inradius)]},
      ]),
    });
    const translation = buildMove({
      angle: Math.PI,
      weight: sampleNumber(2.5, 3.5),
      colorSpeed: 0.25,
      bends: [buildBend('hypertile2', 1, {p: sideCount, q: vertexDegree})],
    });
    const {bend, camera} = pickRandomItem(PROJECTIONS);
    return {
      moves: [motif, translation],
      lens: buildLens({angle: pickRandomItem([0, TAU / sideCount / 2]), bend}),
      camera,
    };
  },
};
