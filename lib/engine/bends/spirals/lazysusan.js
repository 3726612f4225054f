/** @type {import('..').BendDefinition} */
export default {
  type: 'lazysusan',
  label: 'Lazy Susan',
  summary: 'Cuts out a circle and turns it.',
  description:
    'Cuts a circle from the picture and turns it like a plate on a table. Gap opens a ring around the plate, and Amount also sets its size.',
  defaultAmount: 1,
  parameters: [
    {name: 'spin', label: 'Turn', min: -3.14, max: 3.14, defaultValue: 0.8},
    {name: 'twist', label: 'Twist', min: -4, max: 4, defaultValue: 0.5},
    {name: 'space', label: 'Gap', min: -1, max: 1, defaultValue: 0.2},
    {name: 'x', label: 'Center x', min: -2, max: 2, defaultValue: 0},
    {name: 'y', label: 'Center y', min: -2, max: 2, defaultValue: 0},
  ],
  isNonlinearInAmount: true,
  applyBend(input, output, start, end, {amount, params}) {
    const {cos, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {spin, twist, space} = params;
    const centerX = params.x;
    const centerY = -params.y;
    for (let index = start; index < end; index++) {
      const offsetX = inputX[index] - centerX;
      const offsetY = inputY[index] - centerY;
      const radius = sqrt(offsetX * offsetX + offsetY * offsetY);
      if (radius < amount) {
        const angle = spin + twist * (amount - radius);
        const sine = amount * sin(angle);
        const cosine = amount * cos(angle);
        outputX[index] += centerX + offsetX * cosine - offsetY * sine;
        outputY[index] += centerY + offsetX * sine + offsetY * cosine;
      } else {
        const scale = amount * (1 + space / radius);
        outputX[index] += centerX + scale * offsetX;
        outputY[index] += centerY + scale * offsetY;
      }
    }
  },
};
