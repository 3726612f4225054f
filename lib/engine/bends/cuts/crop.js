/** @type {import('..').BendDefinition} */
export default {
  type: 'crop',
  label: 'Crop',
  summary: 'Trims it to a rectangle.',
  description:
    'Keeps what lies inside a rectangle and presses the rest onto its edges as a border. Scatter widens the border. With Drop the rest at 1, the rest shrinks to a dot instead.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'left',
      label: 'Left',
      min: -2,
      max: 2,
      defaultValue: -0.5,
      flameDefault: -1,
    },
    {
      name: 'right',
      label: 'Right',
      min: -2,
      max: 2,
      defaultValue: 0.5,
      flameDefault: 1,
    },
    {
      name: 'top',
      label: 'Top',
      min: -2,
      max: 2,
      defaultValue: -0.5,
      flameDefault: -1,
    },
    {
      name: 'bottom',
      label: 'Bottom',
      min: -2,
      max: 2,
      defaultValue: 0.5,
      flameDefault: 1,
    },
    {
      name: 'scatter_area',
      label: 'Scatter',
      min: -1,
      max: 1,
      defaultValue: 0.1,
    },
    {
      name: 'zero',
      label: 'Drop the rest',
      min: 0,
      max: 1,
      defaultValue: 0,
      isInteger: true,
    },
  ],
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {max, min, sign} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const minX = min(params.left, params.right);
    const maxX = max(params.left, params.right);
    const minY = min(params.top, params.bottom);
    const maxY = max(params.top, params.bottom);
    const scatterX = (params.scatter_area * (maxX - minX)) / 2;
    const scatterY = (params.scatter_area * (maxY - minY)) / 2;
    const outsideScale = params.zero === 0 ? amount : 0;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const clampedX = min(maxX, max(minX, x));
      const clampedY = min(maxY, max(minY, y));
      if (clampedX === x && clampedY === y) {
        outputX[index] += amount * x;
        outputY[index] += amount * y;
      } else {
        outputX[index] +=
          outsideScale * (clampedX + sign(clampedX - x) * scatterX * random());
        outputY[index] +=
          outsideScale * (clampedY + sign(clampedY - y) * scatterY * random());
      }
    }
  },
};
