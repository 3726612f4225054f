/** @type {import('..').BendDefinition} */
export default {
  type: 'square',
  label: 'Square',
  summary: 'Paints a solid square.',
  description:
    'Replaces the picture with an even square of light, which the other Moves repeat as tiles and panes.',
  defaultAmount: 0.5,
  parameters: [],
  isStochastic: true,
  isOffset: true,
  flame: {aliases: [{name: 'blur_square'}]},
  applyBend(input, output, start, end, {amount, random}) {
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      outputX[index] += amount * (random() - 0.5);
      outputY[index] += amount * (random() - 0.5);
    }
  },
};
