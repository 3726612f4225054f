/** @type {import('..').BendDefinition} */
export default {
  type: 'sinusoidal',
  label: 'Sinusoidal',
  summary: 'Folds everything into a soft square.',
  description:
    'Folds the picture back on itself like cloth, so that it all fits in a square with bright edges. Make the frame larger for more folds.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      outputX[index] += amount * sin(inputX[index]);
      outputY[index] += amount * sin(inputY[index]);
    }
  },
};
