import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'heart',
  label: 'Heart',
  summary: 'Curls it into a heart.',
  description:
    'Draws the middle of the picture up into a point and sweeps the outer parts around both sides, like a heart or a folded leaf.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {PI, atan2, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const angle = radius * atan2(x, y) - PI / 2;
      addPolarPoint(outputX, outputY, index, amount * radius, angle);
    }
  },
};
