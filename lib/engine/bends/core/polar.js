/** @type {import('..').BendDefinition} */
export default {
  type: 'polar',
  label: 'Polar',
  summary: 'Unrolls circles into straight bands.',
  description:
    'Cuts the picture from the center outward and lays it flat. Rings become level bands, and spokes become upright lines.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {PI, atan2, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const angleScale = amount / PI;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += angleScale * atan2(x, y);
      outputY[index] += amount * (sqrt(x * x + y * y) - 1);
    }
  },
};
