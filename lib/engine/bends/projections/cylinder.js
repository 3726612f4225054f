/** @type {import('..').BendDefinition} */
export default {
  type: 'cylinder',
  label: 'Cylinder',
  summary: 'Wraps it around a column.',
  description:
    'Rolls the picture around an upright glass column with bright sides. Stretch the frame for long ribbons and threads.',
  defaultAmount: 1,
  parameters: [],
  flame: {aliases: [{name: 'cylinder_apo'}], createsDepth: true},
  applyBend(input, output, start, end, {amount}) {
    const {sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      outputX[index] += amount * sin(inputX[index]);
      outputY[index] += amount * inputY[index];
    }
  },
};
