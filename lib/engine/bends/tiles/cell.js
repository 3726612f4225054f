/** @type {import('..').BendDefinition} */
export default {
  type: 'cell',
  label: 'Cell',
  summary: 'Deals it out like cards.',
  description:
    'Cuts the picture into squares and deals its four quarters into one checkerboard, above and to the right of the center.',
  defaultAmount: 0.7,
  parameters: [
    {
      name: 'size',
      label: 'Cell size',
      min: 0.05,
      max: 2,
      defaultValue: 0.25,
      flameDefault: 1,
    },
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {floor} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {size} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const column = floor(x / size);
      const row = floor(y / size);
      // The indices 0, −1, 1, −2, … become 0, 1, 2, 3, …
      const columnShift = column < 0 ? -3 * column - 1 : column;
      const rowShift = row < 0 ? -3 * row - 1 : row;
      outputX[index] += amount * (x + columnShift * size);
      outputY[index] += -amount * (y + rowShift * size);
    }
  },
};
