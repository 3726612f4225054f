/** @type {import('..').BendDefinition} */
export default {
  type: 'log',
  label: 'Log',
  summary: 'Unrolls it into a long scroll.',
  description:
    'Unrolls the picture into a level band and keeps small shapes true. The center trails off to the left without end.',
  defaultAmount: 0.7,
  parameters: [],
  flame: {aliases: [{name: 'log_apo'}], neutralParams: {base: Math.E}},
  applyBend(input, output, start, end, {amount}) {
    const {atan2, log} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += 0.5 * amount * log(x * x + y * y);
      outputY[index] += amount * atan2(y, x);
    }
  },
};
