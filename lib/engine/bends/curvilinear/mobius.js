/** @type {import('..').BendDefinition} */
export default {
  type: 'mobius',
  label: 'Möbius',
  summary: 'Bends lines into perfect circles.',
  description:
    'Curves every straight line into a circle and keeps circles round. Two or three Moves with this bend make strings of pearls and nested rings.',
  defaultAmount: 1,
  parameters: [
    {name: 're_a', label: 'Grow', min: -3, max: 3, defaultValue: 1},
    {name: 'im_a', label: 'Turn', min: -3, max: 3, defaultValue: 0},
    {name: 're_b', label: 'Shift x', min: -3, max: 3, defaultValue: 0},
    {name: 'im_b', label: 'Shift y', min: -3, max: 3, defaultValue: 0},
    {name: 're_c', label: 'Curve x', min: -3, max: 3, defaultValue: 0.3},
    {name: 'im_c', label: 'Curve y', min: -3, max: 3, defaultValue: 0.2},
    {name: 're_d', label: 'Shrink', min: -3, max: 3, defaultValue: 1},
    {name: 'im_d', label: 'Turn back', min: -3, max: 3, defaultValue: 0},
  ],
  flame: {
    parameterPrefix: '',
    aliases: [
      {
        name: 'curl3D',
        match: 'flat',
        params: {
          re_a: 1,
          im_a: 0,
          re_b: 0,
          im_b: 0,
          re_c: 'cx',
          im_c: 'cy',
          re_d: 1,
          im_d: 0,
        },
      },
    ],
  },
  applyBend(input, output, start, end, {amount, params}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {re_a: realA, im_a: imaginaryA} = params;
    const {re_b: realB, im_b: imaginaryB} = params;
    const {re_c: realC, im_c: imaginaryC} = params;
    const {re_d: realD, im_d: imaginaryD} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      // The complex quotient (a·z + b) / (c·z + d).
      const dividendX = realA * x - imaginaryA * y + realB;
      const dividendY = realA * y + imaginaryA * x + imaginaryB;
      const divisorX = realC * x - imaginaryC * y + realD;
      const divisorY = realC * y + imaginaryC * x + imaginaryD;
      const scale = amount / (divisorX * divisorX + divisorY * divisorY);
      outputX[index] += scale * (dividendX * divisorX + dividendY * divisorY);
      outputY[index] += scale * (dividendY * divisorX - dividendX * divisorY);
    }
  },
};
