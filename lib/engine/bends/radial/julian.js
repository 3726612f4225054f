import {TAU} from '../../math';

/** @type {import('..').BendDefinition} */
export default {
  type: 'julian',
  label: 'Julian',
  summary: 'Repeats it in a ring of petals.',
  description:
    'Squeezes the picture into a slice and repeats it around the center. Copies sets how many slices there are; a negative Spread turns the ring inside out.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'power',
      label: 'Copies',
      min: -12,
      max: 12,
      defaultValue: 5,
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
      const angle = (atan2(y, x) + TAU * floor(rootCount * random())) / power;
      const radius = amount * (x * x + y * y) ** exponent;
      outputX[index] += radius * cos(angle);
      outputY[index] += radius * sin(angle);
    }
  },
};
