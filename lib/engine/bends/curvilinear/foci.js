/** @type {import('..').BendDefinition} */
export default {
  type: 'foci',
  label: 'Foci',
  summary: 'Draws it toward two points.',
  description:
    'Pulls the far left and the far right of the picture into two bright points, with arcs between them like the field around a magnet.',
  defaultAmount: 0.5,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {cos, exp, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const growth = exp(x) / 2;
      const decay = 0.25 / growth;
      const scale = amount / (growth + decay - cos(y));
      outputX[index] += scale * (growth - decay);
      outputY[index] += scale * sin(y);
    }
  },
};
