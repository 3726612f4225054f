/** @type {import('..').BendDefinition} */
export default {
  type: 'split',
  label: 'Split',
  summary: 'Slices it into mirrored strips.',
  description:
    'Cuts the picture into strips and flips every other one to the opposite side. Split x and Split y set how narrow the strips are; at 0 nothing is cut.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'splitX',
      label: 'Split x',
      min: -5,
      max: 5,
      defaultValue: 1,
      isRangeStrict: true,
    },
    {
      name: 'splitY',
      label: 'Split y',
      min: -5,
      max: 5,
      defaultValue: 1,
      isRangeStrict: true,
    },
  ],
  // flam3's variation of this name is the bend `split2`.
  flame: {name: null},
  applyBend(input, output, start, end, {amount, params}) {
    const {PI, cos} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const frequencyX = PI * params.splitX;
    const frequencyY = PI * params.splitY;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += cos(x * frequencyX) < 0 ? -amount * x : amount * x;
      outputY[index] += cos(y * frequencyY) < 0 ? -amount * y : amount * y;
    }
  },
};
