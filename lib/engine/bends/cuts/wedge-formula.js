import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendParameter[]} */
export const WEDGE_PARAMETERS = [
  {
    name: 'count',
    label: 'Slices',
    min: 1,
    max: 12,
    defaultValue: 5,
    flameDefault: 1,
    isInteger: true,
  },
  {name: 'angle', label: 'Gap', min: -3.14, max: 3.14, defaultValue: 0.5},
  {name: 'hole', label: 'Hole', min: -1, max: 1, defaultValue: 0},
  {name: 'swirl', label: 'Swirl', min: -2, max: 2, defaultValue: 0},
];

/**
 * Creates the formula that compresses each of `params.count` sectors to open a gap between them.
 * @param {{isRadiusInverted: boolean}} options
 * @returns {import('..').BendDefinition['applyBend']}
 */
export function createWedgeFormula({isRadiusInverted}) {
  return (input, output, start, end, {amount, params}) => {
    const {atan2, round, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {angle: gapAngle, hole, count, swirl} = params;
    const sectorsPerRadian = count / TAU;
    const compression = 1 - gapAngle * sectorsPerRadian;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const length = sqrt(x * x + y * y);
      const inputRadius = isRadiusInverted ? 1 / length : length;
      const inputAngle = atan2(y, x) + swirl * inputRadius;
      const sectorIndex = round(inputAngle * sectorsPerRadian);
      const angle = inputAngle * compression + sectorIndex * gapAngle;
      const radius = amount * (inputRadius + hole);
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  };
}
