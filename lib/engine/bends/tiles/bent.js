/** @type {import('..').BendDefinition} */
export default {
  type: 'bent',
  label: 'Bent',
  summary: 'Creases it through the center.',
  description:
    'Stretches the left half of the picture to twice its width and squashes the top half to half its height, as if the paper were creased.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * (x < 0 ? 2 * x : x);
      outputY[index] += amount * (y < 0 ? y / 2 : y);
    }
  },
};
