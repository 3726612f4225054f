/** @type {import('..').BendDefinition} */
export default {
  type: 'twoface',
  label: 'Two-face',
  summary: 'Turns one half inside out.',
  description:
    'Leaves the left half of the picture as it is and reflects the right half in a silver ball, as Spherical does.',
  defaultAmount: 0.7,
  parameters: [],
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = x > 0 ? amount / (x * x + y * y) : amount;
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
