/** @type {import('..').BendDefinition} */
export default {
  type: 'cross',
  label: 'Cross',
  summary: 'Shoots rays along the diagonals.',
  description:
    'Turns the picture inside out and stretches it along both diagonals, into a sharp cross with four curved panels.',
  defaultAmount: 0.4,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {abs} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = amount / abs(x * x - y * y);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
