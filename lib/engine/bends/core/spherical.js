/** @type {import('..').BendDefinition} */
export default {
  type: 'spherical',
  label: 'Spherical',
  summary: 'Turns the picture inside out.',
  description:
    'Swaps near and far, like a reflection in a silver ball. Straight lines become circles, and the circles nest inside each other.',
  defaultAmount: 1,
  parameters: [],
  flame: {aliases: [{name: 'spherical3D', match: 'flat'}]},
  applyBend(input, output, start, end, {amount}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = amount / (x * x + y * y);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
