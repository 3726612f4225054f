/** @type {import('..').BendDefinition} */
export default {
  type: 'bent2',
  label: 'Bent 2',
  summary: 'Adds creases that you can tune.',
  description:
    'Stretches the left half and the top half of the picture, each by its own factor. A negative Stretch folds that half over the other.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'x',
      label: 'Stretch left',
      min: -3,
      max: 3,
      defaultValue: 1.5,
      flameDefault: 1,
    },
    {
      name: 'y',
      label: 'Stretch top',
      min: -3,
      max: 3,
      defaultValue: -0.7,
      flameDefault: 1,
    },
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const leftScale = amount * params.x;
    const topScale = amount * params.y;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += x * (x < 0 ? leftScale : amount);
      outputY[index] += y * (y < 0 ? topScale : amount);
    }
  },
};
