import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'exp',
  label: 'Exp',
  summary: 'Fans it out around the center.',
  description:
    'Opens the picture like a hand fan and keeps small shapes true. Make the frame taller to close the fan into a full circle.',
  defaultAmount: 0.4,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {exp} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = amount * exp(x);
      addPolarPoint(outputX, outputY, index, radius, y);
    }
  },
};
