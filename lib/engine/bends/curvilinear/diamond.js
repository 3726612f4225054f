/** @type {import('..').BendDefinition} */
export default {
  type: 'diamond',
  label: 'Diamond',
  summary: 'Folds it into a gem.',
  description:
    'Folds the whole picture into a square that stands on its corner, with curved facets inside. A larger frame adds more facets.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {cos, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const scale = amount / radius;
      outputX[index] += scale * x * cos(radius);
      outputY[index] += scale * y * sin(radius);
    }
  },
};
