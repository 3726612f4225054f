import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'collideoscope',
  label: 'Collideoscope',
  summary: 'Turns its slices against each other.',
  description:
    'Cuts the picture into slices around the center and turns every other slice the opposite way, so that their contents collide at the cuts.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'num',
      label: 'Pairs of slices',
      min: 1,
      max: 12,
      defaultValue: 4,
      flameDefault: 1,
      isInteger: true,
    },
    {
      name: 'a',
      label: 'Turn',
      min: 0,
      max: 1,
      defaultValue: 0.3,
      flameDefault: 0.2,
    },
  ],
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params}) {
    const {PI, abs, atan2, sqrt, trunc} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const sectorAngle = PI / params.num;
    const shift = params.a;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const inputAngle = atan2(y, x);
      const position = abs(inputAngle) / sectorAngle;
      const sectorIndex = trunc(position);
      const fraction = (position + (sectorIndex & 1 ? -shift : shift)) % 1;
      const angle =
        (sectorIndex + fraction) *
        (inputAngle < 0 ? -sectorAngle : sectorAngle);
      const radius = amount * sqrt(x * x + y * y);
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
