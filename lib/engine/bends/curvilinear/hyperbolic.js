/** @type {import('..').BendDefinition} */
export default {
  type: 'hyperbolic',
  label: 'Hyperbolic',
  summary: 'Pinches it into a four-pointed star.',
  description:
    'Flings the middle of the picture out to the sides and narrows the rest, which leaves long curves that sweep toward four points.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += (amount * x) / (x * x + y * y);
      outputY[index] += amount * y;
    }
  },
};
