/** @type {import('..').BendDefinition} */
export default {
  type: 'modulus',
  label: 'Modulus',
  summary: 'Stacks it into one tile.',
  description:
    'Whatever leaves a box around the center comes back in from the opposite side, so the whole picture is layered into one tile.',
  defaultAmount: 1,
  parameters: [
    {name: 'x', label: 'Reach x', min: 0.05, max: 2, defaultValue: 0.6},
    {name: 'y', label: 'Reach y', min: 0.05, max: 2, defaultValue: 0.6},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {x: halfWidth, y: halfHeight} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scaleX = x > halfWidth ? amount : -amount;
      const scaleY = y > halfHeight ? amount : -amount;
      const distanceX = halfWidth + (x > halfWidth ? x : -x);
      const distanceY = halfHeight + (y > halfHeight ? y : -y);
      outputX[index] += scaleX * ((distanceX % (2 * halfWidth)) - halfWidth);
      outputY[index] += scaleY * ((distanceY % (2 * halfHeight)) - halfHeight);
    }
  },
};
