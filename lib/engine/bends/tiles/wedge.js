import {TAU} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'wedge',
  label: 'Wedge',
  summary: 'Opens gaps like a sliced pie.',
  description:
    'Cuts the picture into slices and opens a gap between them. Hole pushes the slices away from the center, and Swirl curves them like a pinwheel.',
  defaultAmount: 1,
  parameters: [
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
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {atan2, cos, round, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {angle: gapAngle, hole, count, swirl} = params;
    const sectorsPerRadian = count / TAU;
    const compression = 1 - gapAngle * sectorsPerRadian;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const inputRadius = sqrt(x * x + y * y);
      const inputAngle = atan2(y, x) + swirl * inputRadius;
      const sectorIndex = round(inputAngle * sectorsPerRadian);
      const angle = inputAngle * compression + sectorIndex * gapAngle;
      const radius = amount * (inputRadius + hole);
      outputX[index] += radius * cos(angle);
      outputY[index] += radius * sin(angle);
    }
  },
};
