import {TAU} from '../../../math/scalar';

/**
 * Creates the formula that takes a random complex root of order `params.power`, with the radius
 * raised to `params.dist`.
 * @param {{isOddRootMirrored: boolean}} options
 * @returns {import('..').BendDefinition['applyBend']}
 */
export function createRootFormula({isOddRootMirrored}) {
  return (input, output, start, end, {amount, params, random}) => {
    const {abs, atan2, cos, floor, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {power, dist} = params;
    const rootCount = abs(power);
    const exponent = dist / power / 2;
    const mirrorMask = isOddRootMirrored ? 1 : 0;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const rootIndex = floor(rootCount * random());
      const inputAngle = atan2(rootIndex & mirrorMask ? -y : y, x);
      const angle = (inputAngle + TAU * rootIndex) / power;
      const radius = amount * (x * x + y * y) ** exponent;
      outputX[index] += radius * cos(angle);
      outputY[index] += radius * sin(angle);
    }
  };
}
