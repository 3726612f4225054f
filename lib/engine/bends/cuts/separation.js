/** @type {import('..').BendDefinition} */
export default {
  type: 'separation',
  label: 'Separation',
  summary: 'Parts it into four soft panes.',
  description:
    'Pushes the four quarters of the picture apart and bunches each one up along the cut, like curtains. Pull draws the outer parts back in.',
  defaultAmount: 1,
  parameters: [
    {name: 'x', label: 'Gap x', min: 0, max: 2, defaultValue: 0.25},
    {name: 'y', label: 'Gap y', min: 0, max: 2, defaultValue: 0.25},
    {name: 'xinside', label: 'Pull x', min: -1, max: 1, defaultValue: 0.1},
    {name: 'yinside', label: 'Pull y', min: -1, max: 1, defaultValue: 0.1},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {x: gapX, y: gapY, xinside: slopeX, yinside: slopeY} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const distanceX = sqrt(x * x + gapX * gapX);
      const distanceY = sqrt(y * y + gapY * gapY);
      outputX[index] +=
        amount * ((x > 0 ? distanceX : -distanceX) - slopeX * x);
      outputY[index] +=
        amount * ((y > 0 ? distanceY : -distanceY) - slopeY * y);
    }
  },
};
