/** @type {import('..').BendDefinition} */
export default {
  type: 'secant2',
  label: 'Secant',
  summary: 'Hangs it in long curtains.',
  description:
    'Presses the middle of the picture into an arch and stretches the outer parts into upright streaks. Works best with a large frame.',
  defaultAmount: 1.2,
  parameters: [],
  isNonlinearInAmount: true,
  applyBend(input, output, start, end, {amount}) {
    const {cos, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const secant = 1 / cos(amount * sqrt(x * x + y * y));
      outputX[index] += amount * x;
      outputY[index] += amount * (secant < 0 ? secant + 1 : secant - 1);
    }
  },
};
