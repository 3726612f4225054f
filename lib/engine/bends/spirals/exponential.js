import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'exponential',
  label: 'Exponential',
  summary: 'Rolls straight bands into circles.',
  description:
    'Rolls the picture up around the center. Upright lines become rings, and level lines become rays.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {PI, exp} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const radius = amount * exp(inputX[index] - 1);
      const angle = PI * inputY[index];
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
