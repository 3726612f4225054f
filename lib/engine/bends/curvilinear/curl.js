/** @type {import('..').BendDefinition} */
export default {
  type: 'curl',
  label: 'Curl',
  summary: 'Curls it around two eyes.',
  description:
    'Bends the picture into smooth, rounded lobes and keeps small shapes true. Pull swells one side, and Curl rolls both ends inward.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'c1',
      label: 'Pull',
      min: -2,
      max: 2,
      defaultValue: 0.4,
      flameDefault: 1,
    },
    {name: 'c2', label: 'Curl', min: -2, max: 2, defaultValue: 0.2},
  ],
  // The amount of post_curl scales its parameters instead of its result.
  flame: {isApproximate: ({phase, amount}) => phase === 'post' && amount !== 1},
  applyBend(input, output, start, end, {amount, params}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {c1, c2} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      // The complex quotient z / (1 + c1·z + c2·z²).
      const divisorX = 1 + c1 * x + c2 * (x * x - y * y);
      const divisorY = y * (c1 + 2 * c2 * x);
      const scale = amount / (divisorX * divisorX + divisorY * divisorY);
      outputX[index] += scale * (x * divisorX + y * divisorY);
      outputY[index] += scale * (y * divisorX - x * divisorY);
    }
  },
};
