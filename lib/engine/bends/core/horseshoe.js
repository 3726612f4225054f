/** @type {import('..').BendDefinition} */
export default {
  type: 'horseshoe',
  label: 'Horseshoe',
  summary: 'Wraps it twice around the center.',
  description:
    'Opens the picture like a fan until it goes around twice. Straight lines curve into horseshoes, and opposite sides land on top of each other.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = amount / sqrt(x * x + y * y);
      outputX[index] += scale * (x - y) * (x + y);
      outputY[index] += scale * 2 * x * y;
    }
  },
};
