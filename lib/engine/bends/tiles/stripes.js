/** @type {import('..').BendDefinition} */
export default {
  type: 'stripes',
  label: 'Stripes',
  summary: 'Cuts it into hanging ribbons.',
  description:
    'Cuts the picture into upright strips with gaps between them, and lets each strip sag. A larger frame makes more strips.',
  defaultAmount: 1,
  parameters: [
    {name: 'space', label: 'Gap', min: 0, max: 1, defaultValue: 0.3},
    {name: 'warp', label: 'Sag', min: -5, max: 5, defaultValue: 1.2},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {round} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {space, warp} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const offset = x - round(x);
      outputX[index] += amount * (x - space * offset);
      outputY[index] += amount * (y + warp * offset * offset);
    }
  },
};
