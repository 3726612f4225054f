/** @type {import('..').BendDefinition} */
export default {
  type: 'parabola',
  label: 'Parabola',
  summary: 'Sprays it into a soft arrowhead.',
  description:
    'Sprays the picture into a misty wedge that points to the right and is brightest along its base.',
  defaultAmount: 1,
  parameters: [
    {name: 'height', label: 'Length', min: -2, max: 2, defaultValue: 1.2},
    {name: 'width', label: 'Width', min: -2, max: 2, defaultValue: 0.6},
  ],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {cos, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const scaleX = amount * params.height;
    const scaleY = amount * params.width;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const cosine = cos(sqrt(x * x + y * y));
      outputX[index] += scaleX * (1 - cosine * cosine) * random();
      outputY[index] += scaleY * cosine * random();
    }
  },
};
