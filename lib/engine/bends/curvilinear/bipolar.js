/** @type {import('..').BendDefinition} */
export default {
  type: 'bipolar',
  label: 'Bipolar',
  summary: 'Stretches it into a long ribbon.',
  description:
    'Takes two points of the picture and pulls them far apart, to the left and the right, so that everything lies in one level band. Shift rolls the band up or down.',
  defaultAmount: 1,
  parameters: [
    {name: 'shift', label: 'Shift', min: -1, max: 1, defaultValue: 0},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {PI, atan2, log, round} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {shift} = params;
    const logScale = amount / (2 * PI);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const base = x * x + y * y + 1;
      const halfTurns = atan2(2 * y, base - 2) / PI - shift;
      outputX[index] += logScale * log((base + 2 * x) / (base - 2 * x));
      outputY[index] += amount * (halfTurns - 2 * round(halfTurns / 2));
    }
  },
};
