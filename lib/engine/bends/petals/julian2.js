import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'julian2',
  label: 'Julian 2',
  summary: 'Repeats a slanted copy in a ring.',
  description:
    'Stretches, slants and shifts the picture, and then repeats it around the center as Julian does. The other bends of the Move keep the plain frame.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'power',
      label: 'Copies',
      min: -12,
      max: 12,
      defaultValue: 4,
      flameDefault: 2,
      isInteger: true,
    },
    {
      name: 'dist',
      label: 'Spread',
      min: -4,
      max: 4,
      defaultValue: 1,
      flameDefault: 1,
    },
    {
      name: 'a',
      label: 'Stretch x',
      min: -2,
      max: 2,
      defaultValue: 1,
      flameDefault: 1,
    },
    {
      name: 'd',
      label: 'Stretch y',
      min: -2,
      max: 2,
      defaultValue: 0.7,
      flameDefault: 1,
    },
    {name: 'b', label: 'Slant x', min: -2, max: 2, defaultValue: 0.3},
    {name: 'c', label: 'Slant y', min: -2, max: 2, defaultValue: 0},
    {name: 'e', label: 'Shift x', min: -2, max: 2, defaultValue: 0.3},
    {name: 'f', label: 'Shift y', min: -2, max: 2, defaultValue: 0},
  ],
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {abs, atan2, floor} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {a, b, c, d, e, f, power, dist} = params;
    const exponent = dist / power / 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const mappedX = a * x + b * y + e;
      const mappedY = c * x + d * y + f;
      const angle =
        (atan2(mappedY, mappedX) + TAU * floor(abs(power) * random())) / power;
      const radius =
        amount * (mappedX * mappedX + mappedY * mappedY) ** exponent;
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
