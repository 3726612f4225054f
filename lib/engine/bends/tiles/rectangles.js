/** @type {import('..').BendDefinition} */
export default {
  type: 'rectangles',
  label: 'Rectangles',
  summary: 'Breaks it into glass bricks.',
  description:
    'Cuts the picture into tiles and turns each one around where it lies, like a view through glass bricks. A size of 0 leaves that direction uncut.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'x',
      label: 'Tile width',
      min: 0,
      max: 2,
      defaultValue: 0.4,
      flameDefault: 1,
    },
    {
      name: 'y',
      label: 'Tile height',
      min: 0,
      max: 2,
      defaultValue: 0.4,
      flameDefault: 1,
    },
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {floor} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {x: width, y: height} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] +=
        amount * (width === 0 ? x : (2 * floor(x / width) + 1) * width - x);
      outputY[index] +=
        amount * (height === 0 ? y : (2 * floor(y / height) + 1) * height - y);
    }
  },
};
