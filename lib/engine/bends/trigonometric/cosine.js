/** @type {import('..').BendDefinition} */
export default {
  type: 'cosine',
  label: 'Cosine',
  summary: 'Bends it into nested ovals.',
  description:
    'Wraps the picture around two points. Level lines become ovals, and upright lines become the curves that cross them.',
  defaultAmount: 0.6,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {PI, cos, exp, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = PI * inputX[index];
      const growth = exp(inputY[index]) / 2;
      const decay = 0.25 / growth;
      outputX[index] += amount * cos(angle) * (growth + decay);
      outputY[index] -= amount * sin(angle) * (growth - decay);
    }
  },
};
