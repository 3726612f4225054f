import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'escher',
  label: 'Escher',
  summary: 'Winds it into an endless spiral.',
  description:
    'Turns and shrinks the picture more and more toward the center, like a picture that contains itself. At a Twist of 0 nothing changes.',
  defaultAmount: 1,
  parameters: [
    {name: 'beta', label: 'Twist', min: -3.14, max: 3.14, defaultValue: 0.6},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {atan2, cos, exp, log, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const exponentReal = (1 + cos(params.beta)) / 2;
    const exponentImaginary = sin(params.beta) / 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const inputAngle = atan2(y, x);
      const logRadius = 0.5 * log(x * x + y * y);
      const angle = exponentReal * inputAngle + exponentImaginary * logRadius;
      const radius =
        amount * exp(exponentReal * logRadius - exponentImaginary * inputAngle);
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
