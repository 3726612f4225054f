import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'cpow',
  label: 'Complex power',
  summary: 'Repeats it in spiral arms.',
  description:
    'Repeats the picture around the center and winds each copy into a spiral arm. Twist sets how tightly the arms wind.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'r',
      label: 'Spread',
      min: -4,
      max: 4,
      defaultValue: 1,
      flameDefault: 1,
    },
    {name: 'i', label: 'Twist', min: -4, max: 4, defaultValue: 0.6},
    {
      name: 'power',
      label: 'Copies',
      min: 1,
      max: 12,
      defaultValue: 3,
      flameDefault: 1,
      isInteger: true,
    },
  ],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {atan2, exp, floor, log} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {power} = params;
    const exponentReal = params.r / power;
    const exponentImaginary = params.i / power;
    const rootAngle = TAU / power;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const inputAngle = atan2(y, x);
      const logRadius = 0.5 * log(x * x + y * y);
      const angle =
        exponentReal * inputAngle +
        exponentImaginary * logRadius +
        rootAngle * floor(power * random());
      const radius =
        amount * exp(exponentReal * logRadius - exponentImaginary * inputAngle);
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
