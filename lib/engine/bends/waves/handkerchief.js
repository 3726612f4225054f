/** @type {import('..').BendDefinition} */
export default {
  type: 'handkerchief',
  label: 'Handkerchief',
  summary: 'Drapes it like knotted silk.',
  description:
    'Gathers the picture at the center and lets it fall in crossing folds along both diagonals.',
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
      const sine = sin(radius);
      const cosine = cos(radius);
      outputX[index] += amount * (x * cosine + y * sine);
      outputY[index] += amount * (y * cosine + x * sine);
    }
  },
};
