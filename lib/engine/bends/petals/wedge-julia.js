import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'wedge_julia',
  label: 'Wedge Julia',
  summary: 'Makes a ring of parted petals.',
  description:
    'Repeats the picture around the center as Julian does, then cuts the ring into slices and opens a gap between them.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'power',
      label: 'Copies',
      min: -12,
      max: 12,
      defaultValue: 5,
      flameDefault: 1,
      isInteger: true,
    },
    {name: 'dist', label: 'Spread', min: -4, max: 4, defaultValue: 1.5},
    {
      name: 'count',
      label: 'Slices',
      min: 1,
      max: 12,
      defaultValue: 5,
      flameDefault: 1,
      isInteger: true,
    },
    {name: 'angle', label: 'Gap', min: -3.14, max: 3.14, defaultValue: 0.35},
  ],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {abs, atan2, floor, round} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {power, dist, count, angle: gapAngle} = params;
    const exponent = dist / power / 2;
    const sectorAngle = TAU / count;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const rootAngle =
        (atan2(y, x) + TAU * floor(abs(power) * random())) / power;
      const sectorPosition = rootAngle / sectorAngle;
      const angle =
        rootAngle + gapAngle * (round(sectorPosition) - sectorPosition);
      const radius = amount * (x * x + y * y) ** exponent;
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
