/** @type {import('..').BendDefinition} */
export default {
  type: 'eclipse',
  label: 'Eclipse',
  summary: 'Slides a disc aside to leave a crescent.',
  description:
    'Cuts a circle from the picture and slides it sideways. What leaves the circle returns as a crescent on the other side. Amount also sets its size.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'shift',
      label: 'Shift',
      min: -2,
      max: 2,
      defaultValue: 0.4,
      flameDefault: 0.1,
    },
  ],
  isNonlinearInAmount: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params}) {
    const {abs} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const shift = amount * params.shift;
    const radiusSquared = amount * abs(amount);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      let movedX = x;
      if (x * x + y * y <= radiusSquared) {
        movedX =
          (x + shift) * (x + shift) + y * y < radiusSquared ? x + shift : -x;
      }
      outputX[index] += amount * movedX;
      outputY[index] += amount * y;
    }
  },
};
