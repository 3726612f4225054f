import {EPSILON} from '../epsilon';

/** @type {import('..').BendDefinition} */
export default {
  type: 'fan2',
  label: 'Fan 2',
  summary: 'Shuffles it in blades that you can tune.',
  description:
    'Cuts the picture into blades around the center and swaps each with its neighbor. Blade width sets their size, and Turn moves the cuts around.',
  defaultAmount: 1,
  parameters: [
    {name: 'x', label: 'Blade width', min: 0, max: 1.5, defaultValue: 0.5},
    {name: 'y', label: 'Turn', min: -3.14, max: 3.14, defaultValue: 3.14},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {PI, atan2, cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const period = PI * (params.x * params.x + EPSILON);
    const phaseOffset = params.y;
    const sectorAngle = period / 2;
    const sectorSine = sin(sectorAngle);
    const sectorCosine = cos(sectorAngle);
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const phase = (atan2(x, y) + phaseOffset) % period;
      const sine = phase > sectorAngle ? -sectorSine : sectorSine;
      outputX[index] += amount * (x * sectorCosine + y * sine);
      outputY[index] += amount * (y * sectorCosine - x * sine);
    }
  },
};
