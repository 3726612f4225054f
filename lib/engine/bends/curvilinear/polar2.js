/** @type {import('..').BendDefinition} */
export default {
  type: 'polar2',
  label: 'Polar 2',
  summary: 'Unrolls it into a tall column.',
  description:
    'Unrolls the picture as Polar does, but keeps small shapes true. Spirals become slanting stripes in an endless column.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {PI, atan2, log} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const angleScale = amount / PI;
    const logScale = angleScale / 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += angleScale * atan2(x, y);
      outputY[index] += logScale * log(x * x + y * y);
    }
  },
};
