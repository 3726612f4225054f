/** @type {import('..').BendDefinition} */
export default {
  type: 'linear',
  label: 'Linear',
  summary: 'Keeps straight lines straight.',
  description:
    'Leaves the picture as the frame placed it. Mix it with another bend to make that bend gentler.',
  defaultAmount: 1,
  parameters: [],
  flame: {aliases: [{name: 'linear3D'}]},
  applyBend(input, output, start, end, {amount}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      outputX[index] += amount * inputX[index];
      outputY[index] += amount * inputY[index];
    }
  },
};
