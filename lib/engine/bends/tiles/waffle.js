/** @type {import('..').BendDefinition} */
export default {
  type: 'waffle',
  label: 'Waffle',
  summary: 'Paints a square of tartan.',
  description:
    'Replaces the picture with a woven square of bands and fine lines, which has one corner at the center. The other Moves repeat it like windows.',
  defaultAmount: 0.7,
  parameters: [
    {
      name: 'slices',
      label: 'Bands',
      min: 1,
      max: 12,
      defaultValue: 4,
      flameDefault: 6,
      isInteger: true,
    },
    {
      name: 'xthickness',
      label: 'Gap x',
      min: 0,
      max: 1,
      defaultValue: 0.5,
      flameDefault: 0.5,
    },
    {
      name: 'ythickness',
      label: 'Gap y',
      min: 0,
      max: 1,
      defaultValue: 0.5,
      flameDefault: 0.5,
    },
    {name: 'rotation', label: 'Turn', min: -3.14, max: 3.14, defaultValue: 0},
  ],
  isStochastic: true,
  isOffset: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {cos, floor, sin} = Math;
    const {x: outputX, y: outputY} = output;
    const {slices: cellCount, xthickness: gapX, ythickness: gapY} = params;
    const sine = (amount * sin(params.rotation)) / cellCount;
    const cosine = (amount * cos(params.rotation)) / cellCount;
    // Each cell has five equally likely rectangles: a panel, two lines and two bands.
    const rectangles = [
      {left: 0, top: 0, width: gapX, height: gapY},
      {left: 0, top: gapY, width: 1, height: 0},
      {left: gapX, top: 0, width: 0, height: 1},
      {left: 0, top: gapY, width: 1, height: 1 - gapY},
      {left: gapX, top: 0, width: 1 - gapX, height: 1},
    ];
    for (let index = start; index < end; index++) {
      const {left, top, width, height} =
        rectangles[floor(rectangles.length * random())];
      const x = floor(cellCount * random()) + left + width * random();
      const y = floor(cellCount * random()) + top + height * random();
      outputX[index] += x * cosine + y * sine;
      outputY[index] += y * cosine - x * sine;
    }
  },
};
