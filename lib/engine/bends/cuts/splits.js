/** @type {import('..').BendDefinition} */
export default {
  type: 'splits',
  label: 'Gap',
  summary: 'Pulls the halves apart.',
  description:
    'Cuts the picture through the center and slides the halves away from each other, leaving an empty lane. Pair it with Elliptic on another Move for rows of lace.',
  defaultAmount: 1,
  parameters: [
    {name: 'x', label: 'Gap x', min: -2, max: 2, defaultValue: 0.5},
    {name: 'y', label: 'Gap y', min: -2, max: 2, defaultValue: 0},
  ],
  flame: {aliases: [{name: 'splits3D'}], ignoredParams: ['z', 'use3d']},
  applyBend(input, output, start, end, {amount, params}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {x: gapX, y: gapY} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * (x < 0 ? x - gapX : x + gapX);
      outputY[index] += amount * (y < 0 ? y - gapY : y + gapY);
    }
  },
};
