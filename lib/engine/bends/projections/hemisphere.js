/** @type {import('..').BendDefinition} */
export default {
  type: 'hemisphere',
  label: 'Hemisphere',
  summary: 'Stretches it over a dome.',
  description:
    'Lays the picture over a dome seen from above. The middle keeps its shape, and everything far away crowds toward the rim.',
  defaultAmount: 1,
  parameters: [],
  flame: {isPlugin: true, createsDepth: true},
  applyBend(input, output, start, end, {amount}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = amount / sqrt(x * x + y * y + 1);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
