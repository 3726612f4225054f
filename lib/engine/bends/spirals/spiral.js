/** @type {import('..').BendDefinition} */
export default {
  type: 'spiral',
  label: 'Spiral',
  summary: 'Coils it like a shell.',
  description:
    'Throws the middle of the picture outward and coils everything far away into a small shell at the center. Works best with a large frame.',
  defaultAmount: 0.5,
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
      outputX[index] += scale * (y / radius + sin(radius));
      outputY[index] += scale * (x / radius - cos(radius));
    }
  },
};
