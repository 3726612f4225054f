import {TAU} from '../../../math/scalar';

/**
 * The tiling has `q` polygons of `p` sides at each vertex.
 * @type {import('..').BendParameter[]}
 */
export const TILING_PARAMETERS = [
  {
    name: 'p',
    label: 'Sides',
    min: 3,
    max: 12,
    defaultValue: 4,
    flameDefault: 3,
    isInteger: true,
  },
  {
    name: 'q',
    label: 'Tiles at a corner',
    min: 3,
    max: 12,
    defaultValue: 5,
    flameDefault: 7,
    isInteger: true,
  },
];

/**
 * @param {{p: number, q: number}} params
 * @returns {number} The radius, in the Poincaré disc, of the center of the central tile's neighbors.
 */
export function getNeighborRadius({p, q}) {
  const cornerCosine = Math.cos(TAU / q);
  const radiusSquared = (Math.cos(TAU / p) + cornerCosine) / (1 + cornerCosine);
  return radiusSquared >= 0 ? Math.sqrt(radiusSquared) : 1;
}

/**
 * Creates the formula that moves the central tile onto a random neighbor.
 * @param {{isTranslation: boolean}} options Otherwise the tile also turns to face that neighbor.
 * @returns {import('..').BendDefinition['applyBend']}
 */
export function createTilingFormula({isTranslation}) {
  return (input, output, start, end, {amount, params, random}) => {
    const {cos, floor, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const sideCount = params.p;
    const radius = getNeighborRadius(params);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const angle = (TAU * floor(sideCount * random())) / sideCount;
      const sine = sin(angle);
      const cosine = cos(angle);
      const localX = isTranslation ? x * cosine - y * sine : x;
      const localY = isTranslation ? x * sine + y * cosine : y;
      // The complex quotient (z + radius) / (radius · z + 1).
      const divisorX = radius * localX + 1;
      const divisorY = radius * localY;
      const scale = amount / (divisorX * divisorX + divisorY * divisorY);
      const movedX = (localX + radius) * divisorX + localY * divisorY;
      const movedY = localY * (1 - radius * radius);
      outputX[index] += scale * (movedX * cosine + movedY * sine);
      outputY[index] += scale * (movedY * cosine - movedX * sine);
    }
  };
}
