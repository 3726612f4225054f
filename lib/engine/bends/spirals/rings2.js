import {EPSILON} from '../epsilon';

/** @type {import('..').BendDefinition} */
export default {
  type: 'rings2',
  label: 'Rings 2',
  summary: 'Cuts it into rings that you can tune.',
  description:
    'Cuts the picture into overlapping rings, like ripples on a pond. Ring width sets how far apart they are.',
  defaultAmount: 1,
  parameters: [
    {name: 'val', label: 'Ring width', min: 0, max: 1.5, defaultValue: 0.5},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {floor, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const halfWidth = params.val * params.val + EPSILON;
    const width = 2 * halfWidth;
    const slope = 2 - halfWidth;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const ringIndex = floor((radius + halfWidth) / width);
      const scale = amount * (slope - (width * ringIndex) / radius);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
