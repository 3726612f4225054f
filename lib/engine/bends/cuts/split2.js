/** @type {import('..').BendDefinition} */
export default {
  type: 'split2',
  label: 'Weave',
  summary: 'Flips every other strip end to end.',
  description:
    'Cuts the picture into columns and rows and turns every other one end to end, like a woven basket. Desktop flame editors call this bend “split”.',
  defaultAmount: 1,
  parameters: [
    {name: 'xsize', label: 'Columns', min: 0, max: 8, defaultValue: 2},
    {name: 'ysize', label: 'Rows', min: 0, max: 8, defaultValue: 2},
  ],
  flame: {name: 'split'},
  applyBend(input, output, start, end, {amount, params}) {
    const {PI, cos} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const columnFrequency = PI * params.xsize;
    const rowFrequency = PI * params.ysize;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += x * (cos(y * rowFrequency) < 0 ? -amount : amount);
      outputY[index] += y * (cos(x * columnFrequency) < 0 ? -amount : amount);
    }
  },
};
