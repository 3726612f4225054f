/** @type {import('..').BendDefinition} */
export default {
  type: 'eyefish',
  label: 'Eyefish',
  summary: 'Bulges the middle.',
  description:
    'Magnifies the middle of the picture and squeezes the rest into a circle, like a wide-angle photograph.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const maxRadius = 2 * amount;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = maxRadius / (sqrt(x * x + y * y) + 1);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
