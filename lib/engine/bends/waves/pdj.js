/** @type {import('..').BendDefinition} */
export default {
  type: 'pdj',
  label: 'PDJ',
  summary: 'Folds it into drifting veils.',
  description:
    'Folds the picture over and over into sheer, overlapping veils. Each of the four Folds changes their shape, and small steps go a long way.',
  defaultAmount: 0.6,
  parameters: [
    {name: 'a', label: 'Fold 1', min: -4, max: 4, defaultValue: 1.4},
    {name: 'b', label: 'Fold 2', min: -4, max: 4, defaultValue: -2.3},
    {name: 'c', label: 'Fold 3', min: -4, max: 4, defaultValue: 2.4},
    {name: 'd', label: 'Fold 4', min: -4, max: 4, defaultValue: -2.1},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {a, b, c, d} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * (sin(a * y) - cos(b * x));
      outputY[index] += amount * (sin(c * x) - cos(d * y));
    }
  },
};
