import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/**
 * Creates the formula that takes a random complex root of order `params.power`, with the radius
 * raised to `params.dist`.
 * @param {{isOddRootMirrored: boolean}} options
 * @returns {import('..').BendDefinition['applyBend']}
 */
export function createRootFormula({isOddRootMirrored}) {
  return (input, output, start, end, {amount, params, random}) => {
    const {abs, atan2} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {power, dist} = params;
    const rootCount = abs(power);
    const exponent = dist / power / 2;
    const mirrorMask = isOddRootMirrored ? 1 : 0;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const rootIndex = (rootCount * random()) | 0;
      const inputAngle = atan2(rootIndex & mirrorMask ? -y : y, x);
      const angle = (inputAngle + TAU * rootIndex) / power;
      const radius = amount * (x * x + y * y) ** exponent;
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  };
}
