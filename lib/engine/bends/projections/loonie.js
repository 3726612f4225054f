/** @type {import('..').BendDefinition} */
export default {
  type: 'loonie',
  label: 'Loonie',
  summary: 'Turns the middle into a coin.',
  description:
    'Turns a circle in the middle of the picture inside out and leaves the rest as it is, which fills a hole with a round coin. Amount also sets the size of the coin.',
  defaultAmount: 1,
  parameters: [],
  isNonlinearInAmount: true,
  applyBend(input, output, start, end, {amount}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const amountSquared = amount * amount;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radiusSquared = x * x + y * y;
      const scale =
        radiusSquared < amountSquared
          ? amount * sqrt(amountSquared / radiusSquared - 1)
          : amount;
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
