import {TAU} from '../../math';

/** @type {import('..').BendDefinition} */
export default {
  type: 'juliascope',
  label: 'Juliascope',
  summary: 'Mirrors it like a kaleidoscope.',
  description:
    'Repeats the picture in slices around the center and mirrors every other slice, so that their edges meet. An even number of Copies gives a seamless ring.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'power',
      label: 'Copies',
      min: -12,
      max: 12,
      defaultValue: 6,
      isInteger: true,
    },
    {name: 'dist', label: 'Spread', min: -4, max: 4, defaultValue: 1},
  ],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {abs, atan2, cos, floor, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {power, dist} = params;
    const rootCount = abs(power);
    const exponent = dist / power / 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const rootIndex = floor(rootCount * random());
      const inputAngle = atan2(y, x);
      const angle =
        (TAU * rootIndex + (rootIndex & 1 ? -inputAngle : inputAngle)) / power;
      const radius = amount * (x * x + y * y) ** exponent;
      outputX[index] += radius * cos(angle);
      outputY[index] += radius * sin(angle);
    }
  },
};
