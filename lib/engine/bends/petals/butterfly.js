import {EPSILON} from '../epsilon';

/** @type {import('..').BendDefinition} */
export default {
  type: 'butterfly',
  label: 'Butterfly',
  summary: 'Pinches it into four wings.',
  description:
    'Pulls everything near the two axes into the center and lets the corners swell, like the wings of a butterfly.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {PI, abs, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const wingScale = (4 * amount) / sqrt(3 * PI);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale =
        wingScale * sqrt(abs(x * y) / (x * x + 4 * y * y + EPSILON));
      outputX[index] += scale * x;
      outputY[index] += 2 * scale * y;
    }
  },
};
