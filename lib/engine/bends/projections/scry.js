/** @type {import('..').BendDefinition} */
export default {
  type: 'scry',
  label: 'Scry',
  summary: 'Shows it in a crystal ball.',
  description:
    'Turns the picture inside out within a circle. The middle spreads around the rim, and everything far away gathers in a bright center.',
  defaultAmount: 1,
  parameters: [],
  isNonlinearInAmount: true,
  applyBend(input, output, start, end, {amount}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radiusSquared = x * x + y * y;
      const scale =
        amount / (sqrt(radiusSquared) * (amount * radiusSquared + 1));
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
