import {TAU} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'ngon',
  label: 'N-gon',
  summary: 'Turns circles into polygons.',
  description:
    'Turns the picture inside out around a polygon instead of a circle. Sides picks the polygon, and Corners sharpens it into a star or rounds it off.',
  defaultAmount: 0.5,
  parameters: [
    {
      name: 'sides',
      label: 'Sides',
      min: 3,
      max: 12,
      defaultValue: 5,
      flameDefault: 5,
      isInteger: true,
    },
    {
      name: 'power',
      label: 'Inside out',
      min: -1,
      max: 4,
      defaultValue: 2,
      flameDefault: 3,
    },
    {
      name: 'circle',
      label: 'Roundness',
      min: 0,
      max: 2,
      defaultValue: 1,
      flameDefault: 1,
    },
    {
      name: 'corners',
      label: 'Corners',
      min: -3,
      max: 3,
      defaultValue: 1,
      flameDefault: 2,
    },
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {atan2, cos, floor} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {sides, power, circle, corners} = params;
    const sectorAngle = TAU / sides;
    const halfSectorAngle = sectorAngle / 2;
    const exponent = power / 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const angle = atan2(y, x);
      let sectorOffset = angle - sectorAngle * floor(angle / sectorAngle);
      if (sectorOffset > halfSectorAngle) {
        sectorOffset -= sectorAngle;
      }
      const scale =
        (amount * (corners * (1 / cos(sectorOffset) - 1) + circle)) /
        (x * x + y * y) ** exponent;
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
