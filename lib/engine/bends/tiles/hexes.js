import {TAU} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'hexes',
  label: 'Hexes',
  summary: 'Sets it in a honeycomb.',
  description:
    'Cuts the picture into six-sided cells and turns each one where it lies. A Fill below 1 opens lanes between the cells, and Pinch draws each toward its middle.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'cellsize',
      label: 'Cell size',
      min: 0.02,
      max: 2,
      defaultValue: 0.2,
      flameDefault: 1,
    },
    {
      name: 'scale',
      label: 'Fill',
      min: 0,
      max: 2,
      defaultValue: 0.9,
      flameDefault: 1,
    },
    {
      name: 'power',
      label: 'Pinch',
      min: 0,
      max: 4,
      defaultValue: 0.8,
      flameDefault: 1,
    },
    {
      name: 'rotate',
      label: 'Turn',
      min: -0.5,
      max: 0.5,
      defaultValue: 0.166,
      flameDefault: 0.166,
    },
  ],
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params}) {
    const {abs, cos, max, min, round, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {cellsize: cellSize, power} = params;
    if (cellSize === 0) {
      return;
    }
    // The centers form two rectangular grids, half a period apart on both axes.
    const periodX = 3 * abs(cellSize);
    const periodY = sqrt(3) * abs(cellSize);
    const sine = sin(TAU * params.rotate);
    const cosine = cos(TAU * params.rotate);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      let offsetX = x - periodX * round(x / periodX);
      let offsetY = y - periodY * round(y / periodY);
      if ((3 * abs(offsetX)) / periodX + abs(offsetY) / periodY > 1) {
        offsetX -= offsetX < 0 ? -periodX / 2 : periodX / 2;
        offsetY -= offsetY < 0 ? -periodY / 2 : periodY / 2;
      }
      const rotatedX = offsetX * cosine + offsetY * sine;
      const rotatedY = offsetY * cosine - offsetX * sine;
      // A norm is 0 at the center of a cell and 1 on its border.
      const height = abs(offsetY) / periodY;
      const norm = height + max(height, (3 * abs(offsetX)) / periodX);
      const rotatedHeight = abs(rotatedY) / periodY;
      const rotatedNorm =
        rotatedHeight + max(rotatedHeight, (3 * abs(rotatedX)) / periodX);
      // The middle of a cell turns rigidly, and its border stays on the hexagon.
      const borderFraction = min(
        1,
        max(0, (max(norm, rotatedNorm) - 0.5) / 0.3),
      );
      const scale =
        params.scale *
        norm ** power *
        ((1 - borderFraction) / norm + borderFraction / rotatedNorm);
      outputX[index] += amount * (x - offsetX + scale * rotatedX);
      outputY[index] += amount * (y - offsetY + scale * rotatedY);
    }
  },
};
