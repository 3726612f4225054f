/** @type {import('..').BendDefinition} */
export default {
  type: 'tangent',
  label: 'Tangent',
  summary: 'Stretches it into a tall hourglass.',
  description:
    'Keeps the middle of the picture and flares its top and bottom out without end. A larger frame makes longer rays.',
  defaultAmount: 0.9,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {cos, sin, tan} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const y = inputY[index];
      outputX[index] += (amount * sin(inputX[index])) / cos(y);
      outputY[index] += amount * tan(y);
    }
  },
};
